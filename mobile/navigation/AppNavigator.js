import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import PromptsProvider from '../components/PromptsProvider.js';
import CodeScreen from '../screens/CodeScreen.js';
import OnboardingScreen from '../screens/OnboardingScreen.js';
import SignInScreen from '../screens/SignInScreen.js';
import WelcomeScreen from '../screens/WelcomeScreen.js';
import { useMe } from '../src/context/appContexts.js';
import { useRole } from '../src/hooks/useRole.js';
import { useSignOutChores } from '../src/hooks/useSignOutChores.js';
import { usePalette } from '../src/theme/index.js';
import { navigationThemeFor } from '../src/theme/libraryThemes.js';
import BackgroundWork from './BackgroundWork.js';
import RoleNavigator from './RoleNavigator.js';
import { topBarOptions } from './topBar.js';

const Stack = createStackNavigator();

const BARE = { headerShown: false };

const SignedOutNavigator = () => {
    const { t } = useTranslation();
    return (
        <Stack.Navigator
            screenOptions={{ ...topBarOptions({ hasSettings: false }), title: t('signIn.title') }}
        >
            <Stack.Screen name="Welcome" component={WelcomeScreen} options={BARE} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Code" component={CodeScreen} />
        </Stack.Navigator>
    );
};

const SignedInNavigator = () => {
    const { t } = useTranslation();
    const [role] = useRole();
    return (
        <>
            <Stack.Navigator screenOptions={topBarOptions({ hasSettings: false })}>
                {role ? (
                    <Stack.Screen name={role} options={BARE}>
                        {() => <RoleNavigator role={role} />}
                    </Stack.Screen>
                ) : (
                    <Stack.Screen
                        name="Onboarding"
                        component={OnboardingScreen}
                        options={{ title: t('signIn.onboarding.title') }}
                    />
                )}
            </Stack.Navigator>
            <BackgroundWork />
        </>
    );
};

const AppNavigator = ({ navigationRef }) => {
    const palette = usePalette();
    const theme = useMemo(() => navigationThemeFor(palette), [palette]);
    const user = useMe();
    useSignOutChores();
    // The key drops every screen and sheet of one user before the next one's appear.
    return (
        <NavigationContainer
            key={user?.id}
            ref={navigationRef}
            theme={theme}
            documentTitle={{ enabled: false }}
        >
            <PromptsProvider>
                {user ? <SignedInNavigator /> : <SignedOutNavigator />}
            </PromptsProvider>
        </NavigationContainer>
    );
};

export default AppNavigator;
