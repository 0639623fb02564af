// Tags that differ only in case or accents are one tag.
import { groupBy } from './statistics.js';
import { foldText } from './text.js';

/** Each tag as `{ key, name, entries }`, the most used first, spelt as it is first met. */
export const tagsInUse = (entries) => {
    const uses = entries.flatMap((entry) => entry.tags.map((name) => ({ name, entry })));
    return [...groupBy(uses, ({ name }) => foldText(name))]
        .map(([key, group]) => ({
            key,
            name: group[0].name,
            entries: new Set(group.map(({ entry }) => entry)),
        }))
        .sort((a, b) => b.entries.size - a.entries.size || (a.key < b.key ? -1 : 1));
};

const tagsTyped = (typed) =>
    typed
        .split(/[,;\n]#*|(?:^|\s)#+/)
        .map((tag) => tag.trim().replace(/\s+/g, ' '))
        .filter(Boolean);

const distinct = (tags) => [...groupBy(tags, foldText).values()].map(([first]) => first);

/** Adds "speed, #race day" as two tags, each in the spelling that it has among `known`. */
export const withTypedTags = (tags, typed, known) => {
    const spelt = (tag) => known.find((name) => foldText(name) === foldText(tag)) ?? tag;
    return distinct([...tags, ...tagsTyped(typed).map(spelt)]);
};

/** The `known` tags that the entry lacks and that hold what is typed, those that begin so first. */
export const suggestTags = (tags, typed, known) => {
    const taken = new Set(tags.map(foldText));
    const part = foldText(tagsTyped(typed).join(','));
    const offered = distinct(known).filter((name) => !taken.has(foldText(name)));
    return [
        ...offered.filter((name) => foldText(name).startsWith(part)),
        ...offered.filter((name) => foldText(name).indexOf(part) > 0),
    ];
};
