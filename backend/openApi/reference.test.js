import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { routes } from '../routes/index.js';

const page = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');

test('docs/api.md names every route, and no other', () => {
    const collections = page
        .split('| Collection ')[1]
        .split('\n\n')[0]
        .match(/(?<=^\| `)[\w-]+/gm);
    const named = page
        .match(/(?<=`)(GET|PUT|POST|DELETE) [^`?]+/g)
        .flatMap((route) => collections.map((name) => route.replace('COLLECTION', name)));
    const served = routes.map(
        ({ method, path }) => `${method.toUpperCase()} ${path.replace('/v1', '')}`,
    );

    assert.deepEqual([...new Set(named)].sort(), served.sort());
});
