import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { lastDays } from '@plimsoll/core';

const STEADY_MONTH = {
    'sessions.csv': [
        'athlete,date,rpe,minutes',
        ...lastDays('2021-03-28', 28).map((date) => `A01,${date},5,60`),
    ],
    'wellness.csv': [
        'athlete,date,sleep,energy,soreness,mood,hours_slept',
        'A01,2021-03-28,4,4,4,4,',
    ],
};

const replayAgainst = async (t, ...published) => {
    const folder = await mkdtemp(join(tmpdir(), 'plimsoll-season-'));
    t.after(() => rm(folder, { recursive: true }));
    const files = { ...STEADY_MONTH, 'published-acwr.csv': ['athlete,date,acwr', ...published] };
    for (const [name, lines] of Object.entries(files))
        await writeFile(join(folder, name), lines.join('\n'));
    return spawnSync(process.execPath, [join(import.meta.dirname, 'run.js'), folder], {
        encoding: 'utf8',
    });
};

test('a day that disagrees is named, and fails the replay', async (t) => {
    const { status, stdout } = await replayAgainst(
        t,
        'A01,2021-03-28,1.005',
        'A01,2021-03-29,0.9',
        'A01,2021-03-02,0',
    );
    assert.match(
        stdout,
        /1 of 3 days agree.*\n {2}A01 on 2021-03-29: 0\.88.*\n {2}A01 on 2021-03-02: null/,
    );
    assert.match(stdout, /Import: 29 rows; 29 of 29 athlete-days/);
    assert.equal(status, 1);
});

test('a season with nothing to compare fails', async (t) => {
    const { status, stderr } = await replayAgainst(t);
    assert.match(stderr, /published-acwr\.csv has no rows/);
    assert.equal(status, 1);
});
