import CompetitionEditorScreen from '../../screens/coach/CompetitionEditorScreen.js';
import CompetitionScreen from '../../screens/coach/CompetitionScreen.js';
import CompetitionsScreen from '../../screens/coach/CompetitionsScreen.js';
import EventEditorScreen from '../../screens/coach/EventEditorScreen.js';

export default {
    Competitions: { component: CompetitionsScreen },
    Competition: { component: CompetitionScreen, title: 'competitions.title' },
    CompetitionEditor: {
        component: CompetitionEditorScreen,
        title: ({ id }) => (id ? 'competitions.edit' : 'competitions.new'),
    },
    EventEditor: {
        component: EventEditorScreen,
        title: ({ eventId }) => (eventId ? 'competitions.event.edit' : 'competitions.event.add'),
    },
};
