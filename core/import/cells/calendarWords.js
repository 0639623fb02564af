import { toWords } from './text.js';

const LANGUAGES = ['en', 'en-GB', 'de', 'fr', 'es', 'it', 'pt', 'nl', 'nb', 'sv', 'da'];

const namesOf = (part, dates) =>
    LANGUAGES.flatMap((language) =>
        ['long', 'short'].flatMap((width) => {
            const { format } = new Intl.DateTimeFormat(language, {
                [part]: width,
                timeZone: 'UTC',
            });
            return dates.map((date, index) => [toWords(format(date)), index + 1]);
        }),
    );

const months = Array.from({ length: 12 }, (_, month) => Date.UTC(2024, month));
const week = Array.from({ length: 7 }, (_, day) => Date.UTC(2024, 0, day + 1));

/** A month's name or abbreviation, to its number. */
export const MONTHS = new Map(namesOf('month', months));

/** Words that a date may hold and that add nothing to it: weekdays, ordinals and links. */
export const FILLERS = new Set([
    ...namesOf('weekday', week).flatMap(([name]) => name.split(' ')),
    ...'tues thur thurs st nd rd th er of the at de den um kl t 年 月 日'.split(' '),
]);
