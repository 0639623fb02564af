import AthleteHomeScreen from '../../screens/athlete/AthleteHomeScreen.js';
import CheckInScreen from '../../screens/athlete/CheckInScreen.js';

export default {
    AthleteHome: { component: AthleteHomeScreen },
    CheckIn: {
        component: CheckInScreen,
        title: ({ kind = 'daily' }) => `terms.checkInKinds.${kind}`,
    },
};
