import { invalidField, notFound } from '@plimsoll/core';
import { eraseCompetition, findCompetition, storeCompetition } from '../../models/competitions.js';
import { countEntries } from '../../models/entries.js';
import { lockUsers } from '../../models/users.js';
import { requireRoom } from '../planLimits.js';
import { requireTeam } from '../teams.js';
import { lockEntrants, requireCompetition } from './access.js';
import { hasBegun, refitResults } from './fitResults.js';
import { sheetOf } from './sheet.js';

export const saveCompetition = ({ transaction, clock }, { user, params: { id }, body }) =>
    transaction(async (db) => {
        const stored = await findCompetition(db, user.id, id);
        await (stored ? lockEntrants(db, user, id) : lockUsers(db, [user.id]));
        const now = clock();
        await requireTeam(db, user, body.teamId);
        await requireRoom(db, user.id, 'teams', [body.teamId], now);
        if (stored && stored.teamId !== body.teamId)
            throw invalidField('teamId', "A competition can't move to another team.");

        const competition = await storeCompetition(db, { ...body, id });
        if (!competition) throw notFound('competition');
        const [counts] = await countEntries(db, [id]);
        if (counts?.resultCount > 0 && !hasBegun(competition, now))
            throw invalidField(
                'date',
                "It already has results, so it can't move to a day that hasn't come.",
            );
        await refitResults(db, id, { now });
        return sheetOf(db, competition);
    });

export const deleteCompetition = ({ transaction }, { user, params: { id } }) =>
    transaction(async (db) => {
        await lockUsers(db, [user.id]);
        await requireCompetition(db, user, id);
        await eraseCompetition(db, id);
    });
