// A journal body is the editor's JSON. Only what the editor can make is let in.
import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { isStorableText } from '../text.js';

/** What the toolbar switches, each by the name of its mark or node. */
export const JOURNAL_FORMATS = [
    'heading',
    'bold',
    'italic',
    'underline',
    'bulletList',
    'orderedList',
    'blockquote',
];

const NODE_ATTRIBUTES = new Map([
    ['paragraph', []],
    ['text', []],
    ['hardBreak', []],
    ['heading', ['level']],
    ['bulletList', []],
    ['orderedList', ['start', 'type']],
    ['listItem', []],
    ['blockquote', []],
]);

const MARK_ATTRIBUTES = new Map([
    ['bold', []],
    ['italic', []],
    ['underline', []],
    ['strike', []],
    ['link', ['href', 'target', 'rel', 'class', 'title']],
]);

const UNSUPPORTED = "This entry holds formatting that the journal can't keep.";
const BAD_LINK = 'Links must start with http:, https: or mailto:.';
const TOO_DEEP = `An entry can be nested at most ${LIMITS.journalDepth} levels deep.`;
const TOO_LARGE = `An entry can hold at most ${LIMITS.journalBytes / 1024} KB. Split it in two.`;

export const isAllowedLink = (href) => typeof href === 'string' && /^(https?|mailto):/i.test(href);

const hasOnly = (value, keys) =>
    typeof value === 'object' &&
    value !== null &&
    !Array.isArray(value) &&
    Object.keys(value).every((key) => keys.includes(key));

const isText = (value) => typeof value === 'string' && isStorableText(value);

const isKnown = ({ type, attrs = {} }, attributesByType) =>
    attributesByType.has(type) &&
    hasOnly(attrs, attributesByType.get(type)) &&
    Object.values(attrs).every(
        (value) => value === null || Number.isFinite(value) || isText(value),
    );

const firstProblem = (items = [], problemOf) => {
    if (!Array.isArray(items)) return UNSUPPORTED;
    for (const item of items) {
        const problem = problemOf(item);
        if (problem) return problem;
    }
    return null;
};

const markProblem = (mark) => {
    if (!hasOnly(mark, ['type', 'attrs']) || !isKnown(mark, MARK_ATTRIBUTES)) return UNSUPPORTED;
    return mark.type === 'link' && !isAllowedLink(mark.attrs?.href) ? BAD_LINK : null;
};

const nodeProblem = (node, depth) => {
    if (depth > LIMITS.journalDepth) return TOO_DEEP;
    const wellFormed =
        hasOnly(node, ['type', 'attrs', 'content', 'marks', 'text']) &&
        isKnown(node, NODE_ATTRIBUTES) &&
        (node.type === 'text' ? isText(node.text) : node.text === undefined);
    if (!wellFormed) return UNSUPPORTED;
    return (
        firstProblem(node.marks, markProblem) ??
        firstProblem(node.content, (child) => nodeProblem(child, depth + 1))
    );
};

const bodyProblem = (body) => {
    if (!hasOnly(body, ['type', 'content']) || body.type !== 'doc') return UNSUPPORTED;
    const problem = firstProblem(body.content, (node) => nodeProblem(node, 1));
    if (problem) return problem;
    const bytes = new TextEncoder().encode(JSON.stringify(body)).length;
    return bytes > LIMITS.journalBytes ? TOO_LARGE : null;
};

export const journalBody = z
    .unknown()
    .superRefine((body, context) => {
        const message = bodyProblem(body);
        if (message) context.addIssue({ code: 'custom', message });
    })
    .meta({ type: 'object', description: "The rich-text editor's JSON document." });
