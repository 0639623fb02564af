import LogSessionScreen from '../../screens/athlete/LogSessionScreen.js';
import RestTimerScreen from '../../screens/athlete/RestTimerScreen.js';
import TrainingScreen from '../../screens/athlete/TrainingScreen.js';
import WorkoutScreen from '../../screens/athlete/WorkoutScreen.js';

export default {
    Training: { component: TrainingScreen },
    LogSession: {
        component: LogSessionScreen,
        title: ({ id }) => (id ? 'logSession.editTitle' : 'logSession.title'),
    },
    Workout: { component: WorkoutScreen, title: 'workout.title' },
    RestTimer: { component: RestTimerScreen, title: 'restTimer.title' },
};
