import DayScreen from '../../screens/athlete/DayScreen.js';
import HistoryScreen from '../../screens/athlete/HistoryScreen.js';

export default {
    History: { component: HistoryScreen },
    Day: { component: DayScreen, title: 'history.day.title' },
};
