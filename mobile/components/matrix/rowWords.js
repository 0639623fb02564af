import { formatDate, formatRatio } from '../../src/i18n/format.js';
import { AVAILABILITY_TONES, readinessTone, ZONE_TONES } from '../../src/theme/index.js';

/** Only what is out of the ordinary takes a colour. */
export const zoneTone = (zone) => (zone && zone !== 'optimal' ? ZONE_TONES[zone] : 'faint');

export const zoneName = (t, zone) => zone && t(`terms.zones.${zone}`);

/** `{ text, tone }` for each thing that a row's figures would hide. Most rows have none. */
export const notesOn = (t, athlete) => {
    const { availability, date, readinessAhead, lastNight, provisional, risk, silent } = athlete;
    return [
        availability !== 'available' && {
            text: t(`terms.availability.${availability}`),
            tone: AVAILABILITY_TONES[availability],
        },
        readinessAhead !== null && {
            text: t('matrix.ahead', { date: formatDate(date), readiness: readinessAhead }),
            tone: readinessTone(readinessAhead),
        },
        lastNight && {
            text: t('matrix.lastNight', {
                acwr: formatRatio(lastNight.acwr),
                zone: zoneName(t, lastNight.zone),
            }),
            tone: zoneTone(lastNight.zone),
        },
        provisional && { text: t('matrix.provisional') },
        silent && risk !== 'low' && { text: t('matrix.silent') },
    ].filter(Boolean);
};

/** A row's cells for a screen reader, the latest day first. */
export const spokenWeek = (t, { readiness }, dayNames) =>
    readiness
        .map((score, column) =>
            t(score === null ? 'matrix.emptyCell' : 'matrix.cell', {
                day: dayNames[column],
                readiness: score,
            }),
        )
        .reverse()
        .join(', ');
