import { formatNumber } from '../../src/i18n/format.js';

/** "+12" or "−12". What rounds to nothing has no sign. */
export const withSign = (value, format = formatNumber) => {
    const size = format(Math.abs(value));
    if (size === format(0)) return size;
    return (value > 0 ? '+' : '−') + size;
};
