import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as en from '@plimsoll/mobile/src/i18n/en/index.js';

const MOBILE = new URL('../../mobile/', import.meta.url);

const PART = String.raw`(?:[\w-]|\$\{[^}]+\})+`;
const FULL_KEY = new RegExp(`['\`]((?:${Object.keys(en).join('|')})(?:\\.${PART})+)['\`]`, 'g');
const FIRST_ARGUMENT = new RegExp(`\\bt\\(\\s*['\`](${PART}(?:\\.${PART})*)['\`]`, 'g');

/** `[key, text]` for every string. */
const stringsUnder = (node, path = []) =>
    typeof node === 'string'
        ? [[path.join('.'), node]]
        : Object.entries(node).flatMap(([name, child]) => stringsUnder(child, [...path, name]));

const strings = stringsUnder(en);

// A mention covers its key's plural and context forms, and all beneath it. `${…}` is any one part.
const mentionOf = (file, key) => ({
    file,
    key,
    pattern: new RegExp(
        `^${key.replace(/\$\{[^}]+\}/g, '[\\w -]+').replaceAll('.', '\\.')}($|[._])`,
    ),
});

const mentions = ['components/', 'navigation/', 'screens/', 'src/']
    .flatMap((folder) =>
        readdirSync(new URL(folder, MOBILE), { recursive: true }).map((file) => folder + file),
    )
    .concat('App.js')
    .filter((file) => /(?<!\.test)\.js$/.test(file))
    .flatMap((file) => {
        const source = readFileSync(new URL(file, MOBILE), 'utf8');
        return [...source.matchAll(FULL_KEY), ...source.matchAll(FIRST_ARGUMENT)].map(([, key]) =>
            mentionOf(file, key),
        );
    });

test('every translation key that the app names exists', () => {
    const missing = mentions.filter(({ pattern }) => !strings.some(([key]) => pattern.test(key)));
    assert.deepEqual([...new Set(missing.map(({ file, key }) => `${key} in ${file}`))], []);
});

test('every translation is used', () => {
    const keys = strings.map(([key]) => key);
    assert.deepEqual(
        keys.filter((key) => !mentions.some(({ pattern }) => pattern.test(key))),
        [],
    );
});

test('no text calls training safe, or claims to prevent injury', () => {
    assert.deepEqual(
        strings.filter(([, text]) => /\b(un)?safe|prevent/i.test(text)),
        [],
    );
});
