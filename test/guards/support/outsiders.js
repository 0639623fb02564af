/**
 * Everyone who might send a request with a club's ids. Each sets the scene, and answers:
 *   token    the caller's
 *   own      the ids of the caller's own club, to mix with the owners'
 *   hidden   what no answer may hold, unless the request did
 *   guarded  marks of the rows that must stay as they are
 *   closed   the ids that, in a path or as the `teamId`, must get a refusal
 *   leavingChanges   marks the rows that rightly change when the caller deletes their account
 */
import { inDays } from '../../support/planning.js';
import { idsOf } from './stage.js';

const RECORDS = ['checkIn', 'log', 'result', 'journalEntry', 'timerPreset', 'restDay'];
const COACHS = ['team', 'competition', 'entry', 'alert', 'import', 'batch'];

export const outsidersOf = (club, other) => {
    const { athlete, coach, team } = club;
    const ids = idsOf(club);
    const named = (...names) => names.flat().map((name) => ids[name]);

    const coachsOwn = [
        ...coach.traces(),
        ...named('team', 'competition', 'event', 'alert', 'batch', 'template', 'receipt'),
        team.inviteCode,
    ];
    const athletesOwn = [...athlete.traces(), ...named(RECORDS, 'assignment')];
    const unshared = [
        ...['Secret', 'Tag', 'Preset', 'Diary'].map(athlete.says),
        ...named('journalEntry', 'timerPreset'),
        athlete.email,
    ];
    const coachsRows = [coach.id, coach.email, ...named('team', 'competition', 'event', 'entry')];
    const recordRows = (...names) => named(...names).map((id) => `"${athlete.id}","id":"${id}"`);

    const stranger = {
        own: idsOf(other),
        hidden: [...coachsOwn, ...athletesOwn, ...named('entry', 'import')],
        guarded: [...coachsRows, athlete.id, athlete.email, ...named('assignment', 'import')],
        closed: named(COACHS, 'athlete', 'assignment'),
    };
    const sharedWithTeam = [coach.id, coach.displayName, team.id, team.name];

    return {
        'a caller without a token': () => ({ ...stranger, own: null }),

        'an athlete who is a stranger': () => ({ ...stranger, token: other.athlete.token }),

        'an Elite coach who is a stranger': () => ({ ...stranger, token: other.coach.token }),

        'a team-mate who also coaches': async () => {
            await other.coach.join(team);
            const hidden = stranger.hidden.filter((trace) => !sharedWithTeam.includes(trace));
            return {
                ...stranger,
                token: other.coach.token,
                hidden,
                leavingChanges: other.coach.id,
            };
        },

        'another coach of the same athlete': async () => {
            await athlete.join(other.team);
            return {
                token: other.coach.token,
                own: idsOf(other),
                hidden: [...coachsOwn, ...unshared],
                guarded: [...coachsRows, ...recordRows(RECORDS)],
                closed: named(COACHS, 'assignment'),
            };
        },

        "the athlete's own coach": () => ({
            token: coach.token,
            hidden: unshared,
            guarded: recordRows(RECORDS),
            closed: named('assignment'),
        }),

        'a former coach': async () => {
            // A past session stays with the athlete, and is no longer the coach's to change.
            await coach.put(`/assignment-batches/${ids.batch}`, { date: inDays(-1) });
            await athlete.put(`/teams/${team.id}/members/${athlete.id}`, { status: 'removed' });
            return {
                token: coach.token,
                hidden: [...athletesOwn, ...named('entry', 'alert')],
                guarded: [`"owner_id":"${athlete.id}"`],
                closed: named('athlete', 'entry', 'alert', 'assignment'),
                leavingChanges: 'assignments {',
            };
        },

        "the athlete's watch": async () => ({
            token: (await athlete.post('/auth/watch-token')).token,
            hidden: [
                ...['Note', 'Secret', 'Tag', 'Lift', 'Trial'].map(athlete.says),
                athlete.email,
            ],
            guarded: [...coachsRows, ...recordRows('log', 'result', 'journalEntry', 'restDay')],
            closed: named(COACHS, 'athlete', 'assignment', 'log', 'result', 'journalEntry'),
        }),
    };
};
