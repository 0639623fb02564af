import assert from 'node:assert/strict';
import { REFUSAL_STATUS } from '@plimsoll/core';

/** Insists that a `call` was refused with this code, and names `field` if one is given. */
export const assertRefused = async (answer, code, field) => {
    const { status, body } = await answer;
    assert.deepEqual([status, body.code], [REFUSAL_STATUS[code], code], JSON.stringify(body));
    assert.ok(body.message);
    if (field) assert.ok(body.fields?.[field], `${field} is not in ${JSON.stringify(body)}`);
    return body;
};
