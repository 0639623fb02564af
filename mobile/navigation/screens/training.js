import Page from '../../components/Page.js';
import LogSessionScreen from '../../screens/athlete/LogSessionScreen.js';

export default {
    Training: { component: Page },
    LogSession: {
        component: LogSessionScreen,
        title: ({ id }) => (id ? 'logSession.editTitle' : 'logSession.title'),
    },
};
