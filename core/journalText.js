// A journal entry as plain words: for its card, and for search.
import { foldText } from './text.js';

const TITLE_WORDS = 12;
const EXCERPT_WORDS = 30;
const WORDS_BEFORE_MATCH = 3;

// A mark can split a word over several text nodes, so only blocks and breaks part the text.
const plainText = ({ text, content = [] }) => text ?? `${content.map(plainText).join('')}\n`;

const wordsIn = (text) => text.match(/\S+/g) ?? [];

// Keyboards differ in their quotes, and Greek lowers a word's last sigma in a way of its own.
const searchable = (text) =>
    foldText(text).replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/ς/g, 'σ');

const searchableTexts = new WeakMap();

const searchableTextOf = (entry) => {
    if (!searchableTexts.has(entry))
        searchableTexts.set(entry, searchable(plainText(entry.body) + entry.tags.join('\n')));
    return searchableTexts.get(entry);
};

export const isBlankBody = (body) => !/\S/.test(plainText(body));

export const isBlankEntry = ({ body, tags }) => tags.length === 0 && isBlankBody(body);

export const searchTermsIn = (query) => wordsIn(searchable(query).replace(/(^|\s)#+/g, ' '));

/** A function from terms to the entries that hold them all, in their text or their tags. */
export const journalSearchOver = (entries) => {
    const texts = entries.map(searchableTextOf);
    return (terms) =>
        terms.length === 0
            ? entries
            : entries.filter((_, at) => terms.every((term) => texts[at].includes(term)));
};

/** Whether each word holds a term. They are folded in one go, at a fraction of the cost. */
const matchesAmong = (words, terms) =>
    terms.length === 0
        ? []
        : searchable(words.join('\n'))
              .split('\n')
              .map((word) => terms.some((term) => word.includes(term)));

/** Neighbouring words that match, or don't, become one run. */
const runsOf = (words, terms) => {
    const matches = matchesAmong(words, terms);
    const runs = [];
    words.forEach((word, at) => {
        const isMatch = matches[at] ?? false;
        if (runs.at(-1)?.isMatch === isMatch) runs.at(-1).text += ` ${word}`;
        else runs.push({ text: word, isMatch });
    });
    return runs;
};

/**
 * `{ title, excerpt }`, each a list of `{ text, isMatch }` to be joined by spaces. A short first
 * line is the title. The excerpt begins just before the first word that holds a term.
 */
export const previewOfEntry = ({ body }, terms = []) => {
    const text = plainText(body).trim();
    const firstLine = wordsIn(text.split('\n', 1)[0]);
    const title = firstLine.length <= TITLE_WORDS ? firstLine : [];
    const rest = wordsIn(text).slice(title.length);
    // A single Latin letter is in most words, and marking those says nothing.
    const telling = terms.filter((term) => !/^[a-z]$/.test(term));
    const firstMatch = matchesAmong(rest, telling).indexOf(true);
    const start = Math.max(0, firstMatch - WORDS_BEFORE_MATCH);
    const excerpt = rest.slice(start, start + EXCERPT_WORDS);
    if (start + EXCERPT_WORDS < rest.length) excerpt.push('…');
    if (start > 0) excerpt.unshift('…');
    return { title: runsOf(title, telling), excerpt: runsOf(excerpt, telling) };
};
