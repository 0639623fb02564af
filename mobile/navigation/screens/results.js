import EventResultsScreen from '../../screens/athlete/EventResultsScreen.js';
import ResultEditorScreen from '../../screens/athlete/ResultEditorScreen.js';
import ResultsScreen from '../../screens/athlete/ResultsScreen.js';

export default {
    Results: { component: ResultsScreen },
    EventResults: { component: EventResultsScreen, title: 'results.event.title' },
    ResultEditor: {
        component: ResultEditorScreen,
        title: ({ id }) => (id ? 'results.form.editTitle' : 'results.form.addTitle'),
    },
};
