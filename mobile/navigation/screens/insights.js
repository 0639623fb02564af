import AnalyticsScreen from '../../screens/coach/AnalyticsScreen.js';
import AthleteDayScreen from '../../screens/coach/AthleteDayScreen.js';
import AthleteProfileScreen from '../../screens/coach/AthleteProfileScreen.js';
import InsightsScreen from '../../screens/coach/InsightsScreen.js';

export default {
    Insights: { component: InsightsScreen },
    Analytics: { component: AnalyticsScreen, title: 'analytics.title' },
    AthleteProfile: { component: AthleteProfileScreen, title: 'terms.roles.athlete' },
    AthleteDay: { component: AthleteDayScreen, title: 'history.day.title' },
};
