import AssignScreen from '../../screens/coach/AssignScreen.js';
import PlannedSessionScreen from '../../screens/coach/PlannedSessionScreen.js';
import PlannerScreen from '../../screens/coach/PlannerScreen.js';
import SessionBuilderScreen from '../../screens/coach/SessionBuilderScreen.js';

export default {
    Planner: { component: PlannerScreen },
    SessionBuilder: { component: SessionBuilderScreen, title: 'builder.title' },
    Assign: { component: AssignScreen, title: 'planner.assign.title' },
    PlannedSession: { component: PlannedSessionScreen, title: 'planner.session.title' },
};
