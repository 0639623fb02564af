import { NavigationContainer } from '@react-navigation/native';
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
import AppStack, { Screen } from './AppStack.js';
import BackgroundWork from './BackgroundWork.js';
import RoleNavigator from './RoleNavigator.js';

const unframed = ({ children }) => children;

const SignedOutNavigator = () => {
    const { t } = useTranslation();
    const options = { title: t('signIn.title') };
    return (
        <AppStack>
            <Screen name="Welcome" component={WelcomeScreen} layout={unframed} />
            <Screen name="SignIn" component={SignInScreen} options={options} />
            <Screen name="Code" component={CodeScreen} options={options} />
        </AppStack>
    );
};

const OnboardingNavigator = () => {
    const { t } = useTranslation();
    const options = { title: t('signIn.onboarding.title') };
    return (
        <AppStack>
            <Screen name="Onboarding" component={OnboardingScreen} options={options} />
        </AppStack>
    );
};

const SignedInNavigator = () => {
    const [role] = useRole();
    return (
        <>
            {role ? <RoleNavigator role={role} /> : <OnboardingNavigator />}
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
