import i18next from '../../src/i18n/index.js';

export const formatTags = (...tags) =>
    tags.map((name) => i18next.t('journal.tag', { name })).join('  ');
