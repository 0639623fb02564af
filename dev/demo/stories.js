const USUAL = { days: 100, checksIn: 0.9, trains: 0.92, volume: 1, feeling: 0 };

// Each gives what differs from the usual, a number of days ago.
const STORIES = {
    veteran: (ago) => ({ days: 400, checksIn: Number(ago % 19 !== 0) }),
    spike: (ago) => ({
        trains: 1,
        ...(ago < 8 && { volume: 1.5, feeling: -0.05 * (8 - ago) }),
        extra: ago === 1 && { minutes: 200, rpe: 9 },
    }),
    building: (ago) => ({ trains: 1, volume: ago < 8 ? 1.5 : 1 }),
    slump: (ago) =>
        ago < 4 && {
            feeling: -2 + 0.3 * ago,
            checksIn: 1,
            checkIn: { notes: 'Exams all week, and not sleeping much.' },
        },
    hamstring: (ago) =>
        ago === 0 && {
            feeling: -0.7,
            checkIn: {
                soreness: 1,
                painArea: 'hamstring',
                painSide: 'left',
                notes: 'It tightened on my last fast run.',
            },
        },
    silent: (ago) => ago < 4 && { checksIn: 0, trains: Number(ago > 1) },
    late: (ago) => ago === 0 && { checksIn: 0 },
    away: (ago) => ago < 13 && { volume: 0.25 },
    newcomer: () => ({ days: 10 }),
};

export const storyOn = (story, daysAgo) => ({
    ...USUAL,
    // One missed session would put an athlete with no story in the undertraining zone.
    ...(daysAgo < 8 && { trains: 1, volume: 1.1 }),
    ...(daysAgo === 0 && { checksIn: 1 }),
    ...STORIES[story]?.(daysAgo),
});
