export const seedCompetitions = async (_coach, _today) => {};
