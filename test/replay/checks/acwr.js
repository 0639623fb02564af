import { mapInParallel } from '../mapInParallel.js';

// The source rounds its means before it divides them.
const TOLERANCE = 0.01;

export default async ({ season: { publishedAcwr }, athletes }) => {
    const verdicts = await mapInParallel(
        publishedAcwr,
        async ({ athlete, date, acwr: published }) => {
            const { acwr } = await athletes.get(athlete).get(`/today?date=${date}`);
            const agrees = [acwr, published].every(Number.isFinite)
                ? Math.abs(acwr - published) <= TOLERANCE
                : acwr === published;
            return agrees ? null : `${athlete} on ${date}: ${acwr}, published as ${published}`;
        },
    );
    const problems = verdicts.filter(Boolean);
    const [agreeing, total] = [verdicts.length - problems.length, verdicts.length].map((count) =>
        count.toLocaleString('en'),
    );
    return { summary: `ACWR: ${agreeing} of ${total} days agree within ${TOLERANCE}`, problems };
};
