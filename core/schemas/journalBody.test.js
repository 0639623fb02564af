import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { journalBody } from './journalBody.js';

const problemWith = (...content) =>
    journalBody.safeParse({ type: 'doc', content }).error?.issues[0].message;
const text = (words, ...marks) => ({ type: 'text', text: words, marks });
const linkTo = (href) => text('here', { type: 'link', attrs: { href } });
const nested = (levels) =>
    levels === 1 ? text('deep') : { type: 'blockquote', content: [nested(levels - 1)] };

test("the editor's formatting is let in", () => {
    const heading = {
        type: 'heading',
        attrs: { level: 2 },
        content: [text('Race', { type: 'bold' }), linkTo('HTTPS://example.com')],
    };
    assert.equal(problemWith(heading, { type: 'paragraph' }), undefined);
});

test('an unknown node, mark or attribute is refused', () => {
    for (const node of [
        { type: 'iframe' },
        { type: 'constructor' },
        text('a', { type: 'script' }),
        { type: 'paragraph', attrs: { onclick: 'go()' } },
        text('\0'),
    ]) {
        assert.match(problemWith(node), /formatting/);
    }
});

test('a link has one of three schemes', () => {
    for (const href of [
        'javascript:go()',
        ' javascript:go()//https:',
        'data:text/html,a',
        '//example.com',
        null,
    ]) {
        assert.match(problemWith(linkTo(href)), /Links must start/);
    }
});

test('an entry is at most 20 levels deep, and 200 KB counted in bytes', () => {
    assert.equal(problemWith(nested(20), text('a'.repeat(200_000))), undefined);
    assert.match(problemWith(nested(21)), /20 levels/);
    assert.match(problemWith(text('ø'.repeat(110_000))), /200 KB/);
});

test('arbitrary JSON is refused with a message, never a crash', () => {
    fc.assert(
        fc.property(fc.jsonValue(), fc.constantFrom('attrs', 'marks', 'content'), (value, key) => {
            assert.ok(problemWith({ type: 'paragraph', [key]: value }, value));
        }),
        { seed: 7 },
    );
});
