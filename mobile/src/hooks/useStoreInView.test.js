import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import { useStoreInView } from './useStoreInView.js';

const Tabs = createBottomTabNavigator();
const Stack = createStackNavigator();

const store = createStore(() => ({ score: 50 }));
const draw = jest.fn();

const Score = ({ route }) => {
    draw(route.name, useStoreInView(store).score);
    return null;
};

const Tab = ({ route }) => (
    <Stack.Navigator>
        <Stack.Screen name={`${route.name} screen`} component={Score} />
    </Stack.Navigator>
);

test('a tab out of view is not drawn for a change, and catches up when it is shown', async () => {
    jest.useFakeTimers();
    const navigation = createNavigationContainerRef();
    render(
        <NavigationContainer ref={navigation}>
            <Tabs.Navigator>
                <Tabs.Screen name="First" component={Tab} />
                <Tabs.Screen name="Second" component={Tab} />
            </Tabs.Navigator>
            <Score route={{ name: 'Background' }} />
        </NavigationContainer>,
    );
    const drawnAfter = async (change) => {
        draw.mockClear();
        await act(async () => change());
        return Object.fromEntries(draw.mock.calls);
    };

    expect(await drawnAfter(() => navigation.navigate('Second'))).toEqual({ 'Second screen': 50 });
    expect(await drawnAfter(() => store.setState({ score: 75 }))).toEqual({
        'Second screen': 75,
        Background: 75,
    });
    expect(await drawnAfter(() => navigation.navigate('First'))).toEqual({ 'First screen': 75 });
});
