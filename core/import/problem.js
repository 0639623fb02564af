import { capitalise, quote } from './wording.js';

/** What a reader returns in place of a value: why the line is skipped. */
export class Problem {
    constructor(reason) {
        this.reason = reason;
    }
}

export const isProblem = (value) => value instanceof Problem;

export const missing = (label) => new Problem(`${capitalise(label)} is missing.`);

export const badCell = (label, cell, fault) =>
    new Problem(`${capitalise(label)} ${quote(cell)} ${fault}.`);
