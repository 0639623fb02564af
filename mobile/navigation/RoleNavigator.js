import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';
import AlertsBell from '../components/alerts/AlertsBell.js';
import Icon from '../components/Icon.js';
import RestTimerBar from '../components/restTimer/RestTimerBar.js';
import Row from '../components/Row.js';
import SyncIndicator from '../components/SyncIndicator.js';
import TeamSwitcher from '../components/teams/TeamSwitcher.js';
import { FONTS, TYPE, usePalette } from '../src/theme/index.js';
import AppStack, { OVERLAY, Screen } from './AppStack.js';
import { SCREENS } from './screens/index.js';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

/** Each tab's first screen, and its icon. A tab's own route is that name and `Tab`. */
const TAB_ICONS = {
    athlete: {
        AthleteHome: 'home-outline',
        Training: 'dumbbell',
        History: 'chart-line',
        Results: 'trophy-outline',
        Journal: 'notebook-outline',
    },
    coach: {
        CoachHome: 'home-outline',
        Squad: 'account-group-outline',
        Planner: 'calendar-month-outline',
        Competitions: 'trophy-outline',
        Insights: 'chart-box-outline',
    },
};

const ROOT_BARS = {
    athlete: { headerRight: () => <SyncIndicator /> },
    coach: {
        headerTitle: ({ children }) => <TeamSwitcher fallback={children} />,
        headerRight: () => (
            <Row gap={0}>
                <SyncIndicator isQuiet />
                <AlertsBell />
            </Row>
        ),
    },
};

// A move within a tab changes the navigator's state, and nothing on this bar.
const TabButtons = memo(
    BottomTabBar,
    (before, now) =>
        before.palette === now.palette &&
        before.state.routes[before.state.index].key === now.state.routes[now.state.index].key &&
        shallow(before.insets, now.insets),
);

const TabBar = (props) => (
    <>
        <RestTimerBar {...props} />
        <TabButtons {...props} palette={usePalette()} />
    </>
);

// Every tab's stack holds every screen, so that the tab bar stays in view wherever one leads.
const TabNavigator = ({ role, root }) => {
    const { t } = useTranslation();
    const optionsOf = ({ route: { name, params = {} } }) => {
        if (name === root) return { title: t(`common.tabs.${root}`), ...ROOT_BARS[role] };
        const { title, isOverlay } = SCREENS[name];
        return {
            title: t(typeof title === 'function' ? title(params) : title),
            ...(isOverlay && OVERLAY),
        };
    };
    return (
        <AppStack initialRouteName={root} hasSettings>
            {Object.entries(SCREENS)
                .filter(([name, { title }]) => title || name === root)
                .map(([name, { component }]) => (
                    <Screen key={name} name={name} component={component} options={optionsOf} />
                ))}
        </AppStack>
    );
};

const RoleNavigator = ({ role }) => {
    const { t } = useTranslation();
    const palette = usePalette();
    const { bottom } = useSafeAreaInsets();
    const screenOptions = {
        headerShown: false,
        tabBarInactiveTintColor: palette.faint,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...TYPE.caption, fontFamily: FONTS.semiBold },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
    };
    return (
        <Tabs.Navigator screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
            {Object.entries(TAB_ICONS[role]).map(([root, icon]) => (
                <Tabs.Screen
                    key={root}
                    name={`${root}Tab`}
                    options={{
                        title: t(`common.tabs.${root}`),
                        tabBarIcon: ({ focused }) => (
                            <Icon name={icon} size={24} tone={focused ? 'blue' : 'faint'} />
                        ),
                    }}
                >
                    {() => <TabNavigator role={role} root={root} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
};

export default RoleNavigator;
