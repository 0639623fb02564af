export const seedPlanning = async (_coach, _today) => {};
