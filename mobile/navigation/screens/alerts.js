import AlertsScreen from '../../screens/coach/AlertsScreen.js';

export default { Alerts: { component: AlertsScreen, title: 'alerts.title' } };
