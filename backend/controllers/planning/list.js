import { listBatches } from '../../models/assignmentBatches.js';
import { listAssignmentsBy } from '../../models/assignments.js';
import { idsOf, requireRecipients } from './recipients.js';

export const listTeamAssignments = async ({ db }, { user, params, query }) => {
    const members = await requireRecipients(db, user, { teamId: params.id });
    const items = await listAssignmentsBy(db, user.id, idsOf(members), query);
    const batchIds = [...new Set(items.map(({ batchId }) => batchId))];
    return {
        items,
        batches: await listBatches(db, user.id, batchIds),
        athletes: members.map(({ id, displayName, availability }) => ({
            id,
            displayName,
            availability,
        })),
    };
};
