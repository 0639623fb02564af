import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TIERS } from '@plimsoll/core';
import { sendRequest } from '../support/apiClient.js';
import { changedRows } from './support/database.js';
import { REQUESTS } from './support/requests.js';
import { stageForTests } from './support/stage.js';

const FIGURES = {
    pro: ['acwr', 'zone', 'projectedAcwr', 'projectedZone', 'risk', 'riskReasons', 'attention'],
    elite: ['fitness', 'fatigue', 'performance', 'forecast', 'correlations'],
};

const { server, club, fill, remember } = await stageForTests();
const start = await remember();

const subscribeTo = (tier, event) => {
    const receipt = server.appStore.buy({ tier, period: 'year', receipt: club.receipt });
    if (event) server.appStore.happen(receipt, event);
    return club.coach.post('/plan/purchases', { receipt });
};

const PLANS = {
    Free: ['free', () => subscribeTo('elite', 'expired')],
    Pro: ['pro', () => subscribeTo('pro')],
    Elite: ['elite', () => subscribeTo('elite')],
    'an Elite plan whose period has ended': [
        'free',
        () => server.query("update coach_plans set current_period_end = '2027-01-01'"),
    ],
};

for (const [name, [tier, changePlan]] of Object.entries(PLANS)) {
    test(`on ${name}, every route and figure of that tier is there, and none of a higher one`, async (t) => {
        t.after(start.undo);
        await changePlan();
        const { before, undo } = await remember();
        const reaches = (needed) => TIERS.indexOf(tier) >= TIERS.indexOf(needed);
        let answered = '';

        for (const request of REQUESTS.filter(({ caller }) => caller === 'coach')) {
            const { status, text } = await sendRequest(server.url, club.coach.token, fill(request));
            const changed = changedRows(before, await undo());
            answered += text;
            if (reaches(request.tier)) {
                assert.ok(status < 300, `${request.line}: ${text}`);
            } else {
                assert.deepEqual([request.line, status, changed], [request.line, 403, []]);
                assert.match(text, /"code":"plan_(required|limit)"/);
            }
        }

        const isAnswered = (figure) => new RegExp(`"${figure}":(?!null)`).test(answered);
        assert.deepEqual(
            Object.values(FIGURES).flat().filter(isAnswered),
            Object.entries(FIGURES).flatMap(([needed, figures]) =>
                reaches(needed) ? figures : [],
            ),
        );
    });
}
