import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useReducedMotion } from '../src/hooks/useReducedMotion.js';
import ScreenFrame from './ScreenFrame.js';

const Stack = createStackNavigator();

export const { Screen } = Stack;

/** Options of a screen that comes and goes like any other, while the one beneath stays drawn. */
export const OVERLAY = { ...TransitionPresets.DefaultTransition, presentation: 'transparentModal' };

/** With `hasSettings`, the stack's first screen leads to Settings. */
const AppStack = ({ hasSettings, ...props }) => (
    <Stack.Navigator
        screenLayout={(screen) => <ScreenFrame {...screen} hasSettings={hasSettings} />}
        screenOptions={{
            headerShown: false,
            // Or a screen above an overlay would be shown as a modal.
            presentation: 'card',
            cardStyle: { flex: 1 },
            ...(useReducedMotion() && { animation: 'none' }),
        }}
        {...props}
    />
);

export default AppStack;
