export const LIMITS = {
    name: 60,
    notes: 2000,
    journalBytes: 200 * 1024,
    journalDepth: 20,
    tags: 20,
    exercises: 100,
    requestBytes: 1024 * 1024,
    importBytes: 10 * 1024 * 1024,
    importRows: 100_000,
    pageSize: 1000,
    clockAheadMs: 5 * 60_000,
    earliestDate: '1950-01-01',
};

export const RANGES = {
    wellnessItem: { min: 1, max: 5 },
    hoursSlept: { min: 0, max: 14 },
    minutes: { min: 1, max: 600 },
    rpe: { min: 1, max: 10 },
    sets: { min: 1, max: 100 },
    restSeconds: { min: 0, max: 3600 },
    timerSeconds: { min: 5, max: 600 },
};
