/**
 * How a write meets the stored record. The server stores the outcome, and the phone lays it over
 * its cache while the write waits, so the two always agree.
 *
 * A write is `{ id, updatedAt, ...fields }` or `{ id, updatedAt, deleted: true }`. Times are ISO
 * strings in UTC with milliseconds, so they compare as text.
 */
import { v5 as uuidV5 } from 'uuid';
import { isoTime } from './days.js';
import { LIMITS } from './limits.js';
import { assignmentStatus, loadOf } from './load.js';
import { readinessOf } from './readiness.js';
import { invalidField, notFound, Refusal } from './refusal.js';

export const dailyCheckInId = (userId, date) => uuidV5(date, userId);

const restDayId = (userId, date) => uuidV5(`rest ${date}`, userId);

/** An athlete who is taken out of an event and entered again finds their result still linked. */
export const entryIdOf = (eventId, athleteId) => uuidV5(`entry ${eventId}`, athleteId);

export const PHONE_ONLY_FIELDS = ['hoursSlept', 'notes', 'ill', 'painArea', 'painSide'];

/**
 * A new check-in without the optional fields that were left empty. The day may have one that this
 * device has yet to hear of, whose note or pain a null would erase. A side goes with its area.
 */
export const withoutUnanswered = (checkIn) =>
    Object.fromEntries(
        Object.entries(checkIn).filter(
            ([field, value]) => value !== null || (field === 'painSide' && checkIn.painArea),
        ),
    );

const fillFromLoser = (stored, write) => {
    if (stored.kind !== 'daily' || stored.source !== 'watch') return stored;
    const isAnotherPain = stored.painArea && stored.painArea !== write.painArea;
    const offered = isAnotherPain ? { ...write, painSide: null } : write;
    const filled = PHONE_ONLY_FIELDS.filter(
        (field) => stored[field] === null && offered[field] != null,
    ).map((field) => [field, offered[field]]);
    return filled.length ? { ...stored, ...Object.fromEntries(filled) } : stored;
};

const keepDateAndKind = (stored, write) => {
    const moved = ['date', 'kind'].find((field) => stored[field] !== write[field]);
    if (moved) throw invalidField(moved, `A check-in's ${moved} can't be changed.`);
};

const RULES = {
    'check-ins': {
        idOf: (userId, { kind, date }) => (kind === 'daily' ? dailyCheckInId(userId, date) : null),
        blank: Object.fromEntries([...PHONE_ONLY_FIELDS, 'importId'].map((field) => [field, null])),
        checkEdit: keepDateAndKind,
        derive: (checkIn) => ({
            readiness: readinessOf(checkIn),
            source: checkIn.source ?? 'phone',
        }),
        lose: fillFromLoser,
    },
    logs: {
        blank: { assignmentId: null, exercises: null, importId: null },
        derive: (log) => ({ load: loadOf(log) }),
    },
    results: {
        blank: { entryId: null, isPr: false },
        derive: (_result, { value = null, status = null }) => ({ value, status }),
    },
    'journal-entries': {},
    'timer-presets': {},
    'rest-days': { idOf: (userId, { date }) => restDayId(userId, date) },
    templates: {},
};

/** What every user writes for themselves. */
export const OWN_COLLECTIONS = Object.keys(RULES).filter((name) => name !== 'templates');

/** What a phone keeps a whole copy of. */
export const SYNCED_COLLECTIONS = [...Object.keys(RULES), 'assignments'];

/** One-a-day records have one id, whatever id they are sent under. */
export const recordIdFor = (collection, userId, write) =>
    (!write.deleted && RULES[collection]?.idOf?.(userId, write)) || write.id;

/** `named` is the record under the id that was sent, which `recordIdFor` may have set aside. */
export const refuseMove = (collection, named, write) => {
    if (isLive(named) && isLive(write)) RULES[collection].checkEdit?.(named, write);
};

export const tombstoneOf = ({ id, updatedAt }) => ({ id, deleted: true, updatedAt });

export const isLive = (record) => Boolean(record) && !record.deleted;

/** A stamp that wins over this version, even if a faster clock wrote it. */
export const stampAfter = (version, now) =>
    isoTime(version ? Math.max(now, Date.parse(version.updatedAt) + 1) : now);

export const checkStamp = (updatedAt, now) => {
    if (Date.parse(updatedAt) - now > LIMITS.clockAheadMs) {
        throw new Refusal('clock_ahead', "This device's clock is more than 5 minutes ahead.");
    }
};

// The coach writes an assignment. The athlete's stamp guards only the skip, so the two never compete.
const applySkip = (stored, { status, updatedAt }) => {
    if (!stored) throw notFound('workout');
    const skipIsStamped = stored.updatedAt !== stored.createdAt;
    if (stored.deleted || (skipIsStamped && updatedAt <= stored.updatedAt)) return stored;
    const next = { ...stored, skipped: status === 'skipped', updatedAt };
    return { ...next, status: assignmentStatus(next) };
};

/** The later stamp wins, and the stored record wins a tie. Returns `stored` itself if unchanged. */
export const applyWrite = (collection, stored, write) => {
    if (collection === 'assignments') return applySkip(stored, write);
    const { blank, derive, lose } = RULES[collection];
    const isEdit = isLive(stored) && isLive(write);
    refuseMove(collection, stored, write);
    if (stored && write.updatedAt <= stored.updatedAt) {
        return isEdit && lose ? lose(stored, write) : stored;
    }
    if (write.deleted) return tombstoneOf(write);
    const record = { ...(isEdit ? stored : { ...blank, createdAt: write.updatedAt }), ...write };
    return Object.assign(record, derive?.(record, write));
};
