import PlansScreen from '../../screens/coach/PlansScreen.js';

export default { Plans: { component: PlansScreen, title: 'plans.title' } };
