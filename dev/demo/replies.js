export const seedReplies = async (_coach, _today) => {};
