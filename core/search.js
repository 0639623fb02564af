import { foldText } from './text.js';

const READ_AT_A_GLANCE = 8;

/** Every word of the query must be there, in any order, whatever its case or accents. */
export const matcherFor = (query) => {
    const words = foldText(query)
        .split(/[\s,'’-]+/)
        .filter(Boolean);
    return (name) => words.every((word) => foldText(name).includes(word));
};

export const needsSearch = (items, query) => items.length > READ_AT_A_GLANCE || query !== '';

/** Alphabetical whatever the case or accents. The server's order depends on its database's locale. */
export const byName = (athletes) =>
    athletes
        .map((athlete) => ({ athlete, name: foldText(athlete.displayName) }))
        .sort((a, b) => (a.name > b.name) - (a.name < b.name))
        .map(({ athlete }) => athlete);

export const searchAthletes = (athletes, query) => {
    const matches = matcherFor(query);
    return athletes.filter(({ displayName }) => matches(displayName));
};

/** By a template's own name, or that of one of its exercises. */
export const searchTemplates = (templates, query) => {
    const matches = matcherFor(query);
    return templates.filter((template) =>
        [template, ...template.exercises].some(({ name }) => matches(name)),
    );
};
