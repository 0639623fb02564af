import SquadScreen from '../../screens/coach/SquadScreen.js';

export default { Squad: { component: SquadScreen } };
