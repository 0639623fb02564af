import { foldText } from '@plimsoll/core';

const READ_AT_A_GLANCE = 8;

const mentions = (text, query) => foldText(text).includes(foldText(query.trim()));

export const needsSearch = (items, query) => items.length > READ_AT_A_GLANCE || query !== '';

/** By a template's own name, or that of one of its exercises. */
export const searchTemplates = (templates, query) =>
    templates.filter((template) =>
        [template, ...template.exercises].some(({ name }) => mentions(name, query)),
    );

export const searchAthletes = (athletes, query) =>
    athletes.filter(({ displayName }) => mentions(displayName, query));
