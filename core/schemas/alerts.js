import { ALERT_STATES } from '../alerts.js';
import { fieldsOf, oneOf, timeField } from './fields.js';

/** A queued change carries `updatedAt`, so that it can't close an episode that began later. */
export const alertChangeSchema = fieldsOf({
    state: oneOf(ALERT_STATES),
    updatedAt: timeField.optional(),
});
