import alerts from './alerts.js';
import competitions from './competitions.js';
import daily from './daily.js';
import history from './history.js';
import insights from './insights.js';
import journal from './journal.js';
import planning from './planning.js';
import plans from './plans.js';
import results from './results.js';
import settings from './settings.js';
import spreadsheets from './spreadsheets.js';
import squad from './squad.js';
import teams from './teams.js';
import training from './training.js';

/**
 * Every signed-in screen by its route name: `{ component, title, isOverlay }`. `title` is a
 * translation key, or a function from the route's params to one. A tab's first screen has none.
 * An overlay is a form whose save uncovers the screen beneath at once.
 */
export const SCREENS = {
    ...alerts,
    ...competitions,
    ...daily,
    ...history,
    ...insights,
    ...journal,
    ...planning,
    ...plans,
    ...results,
    ...settings,
    ...spreadsheets,
    ...squad,
    ...teams,
    ...training,
};
