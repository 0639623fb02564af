/** Each is answered from 1 to 5, and 5 is best. */
export const WELLNESS_ITEMS = ['sleep', 'energy', 'soreness', 'mood'];

export const CHECK_IN_KINDS = ['daily', 'pre', 'post'];

const GUIDANCE = { good: 'train as planned', caution: 'reduce intensity', bad: 'recovery focus' };

export const readinessOf = ({ sleep, energy, soreness, mood }) =>
    Math.round(((sleep + energy + soreness + mood - 4) / 16) * 100);

export const readinessBand = (readiness) => {
    if (readiness == null) return null;
    if (readiness >= 75) return 'good';
    return readiness >= 50 ? 'caution' : 'bad';
};

export const guidanceFor = (readiness) => GUIDANCE[readinessBand(readiness)] ?? null;

export const itemsAtWorst = (checkIn) => WELLNESS_ITEMS.filter((item) => checkIn[item] === 1);
