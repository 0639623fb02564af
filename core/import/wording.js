const QUOTE_LENGTH = 60;
const conjunction = new Intl.ListFormat('en-GB');

/** A user's text on one short line. */
export const shorten = (text) => {
    const line = text.slice(0, QUOTE_LENGTH).toWellFormed().replace(/\s+/g, ' ').trim();
    return text.length > QUOTE_LENGTH ? `${line}…` : line;
};

export const quote = (text) => `"${shorten(text)}"`;

export const joinWords = (words) => conjunction.format(words);

export const capitalise = (text) => text[0].toUpperCase() + text.slice(1);
