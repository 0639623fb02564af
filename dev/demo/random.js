import { hash } from 'node:crypto';

/** Random numbers that depend on the seed alone, so the demo club is the same for everyone. */
export const randomFrom = (seed) => {
    let draws = 0;
    const next = () => hash('sha256', `${seed} ${(draws += 1)}`, 'buffer').readUInt32BE() / 2 ** 32;
    return {
        chance: (probability) => next() < probability,
        /** Mostly near zero, and never beyond `spread`. */
        wobble: (spread) => (next() - next()) * spread,
        pick: (options) => options[Math.floor(next() * options.length)],
    };
};
