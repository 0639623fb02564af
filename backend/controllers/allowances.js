import { Refusal } from '@plimsoll/core';
import { countUse, uncountUse } from '../models/rateLimits.js';
import { hashOf } from './secrets.js';

// Keys are hashed, so that the counts name nobody.
const hourlyAllowance = (name, perHour, message) => ({
    spend: async (db, key) => {
        const allowed = await countUse(db, { name, perHour }, hashOf(key));
        if (!allowed) throw new Refusal('slow_down', `${message} Try again in an hour.`);
    },
    refund: (db, key) => uncountUse(db, { name, perHour }, hashOf(key)),
});

export const codesPerAddress = hourlyAllowance('address', 10, 'Too many codes were sent there.');

// High, because team-mates on the same Wi-Fi share an IP address.
export const codesPerNetwork = hourlyAllowance(
    'network',
    1000,
    'Too many codes were asked for from this network.',
);

export const largeBodiesPerUser = hourlyAllowance('large', 200, 'Too many large files were sent.');

export const wrongInvitesPerUser = hourlyAllowance('invite', 20, 'Too many wrong invite codes.');
