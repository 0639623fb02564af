// Finer than any stopwatch or tape, and coarse enough to hide a float's noise.
const PLACES = 6;

export const tidy = (value) => Number(value.toFixed(PLACES)) + 0;

/** With at least `fewest` decimals, and more where the value has them. */
export const writeDecimal = (value, fewest = 0) => {
    const [whole, fraction] = tidy(value).toFixed(PLACES).split('.');
    const decimals = fraction.replace(/0+$/, '').padEnd(fewest, '0');
    return decimals ? `${whole}.${decimals}` : whole;
};
