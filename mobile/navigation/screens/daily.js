import AthleteHomeScreen from '../../screens/athlete/AthleteHomeScreen.js';
import CheckInScreen from '../../screens/athlete/CheckInScreen.js';
import RollCallScreen from '../../screens/coach/RollCallScreen.js';

export default {
    AthleteHome: { component: AthleteHomeScreen },
    CheckIn: {
        component: CheckInScreen,
        title: ({ refused, kind = refused?.write.kind ?? 'daily' }) => `terms.checkInKinds.${kind}`,
        isOverlay: true,
    },
    RollCall: { component: RollCallScreen, title: 'brief.rollCall.title' },
};
