import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AppearanceProvider from './components/AppearanceProvider.js';
import CrashGuard from './components/states/CrashGuard.js';
import EmptyState from './components/states/EmptyState.js';
import AppNavigator from './navigation/AppNavigator.js';
import { AccountContext, ServicesContext, StoresContext } from './src/context/appContexts.js';
import './src/i18n/index.js';
import { openStores } from './src/stores/index.js';

const OpenApp = ({ stores, navigationRef }) => {
    const account = useStore(stores.session.store);
    const theme = useStore(stores.preferences.store, (preferences) => preferences.theme);
    useEffect(() => () => stores.session.store.getState().workspace?.close(), [stores]);
    return (
        <StoresContext value={stores}>
            <AccountContext value={account}>
                <AppearanceProvider choice={theme}>
                    <CrashGuard>
                        <AppNavigator navigationRef={navigationRef} />
                    </CrashGuard>
                </AppearanceProvider>
            </AccountContext>
        </StoresContext>
    );
};

const Opening = ({ hasFailed, onRetry }) => {
    const { t } = useTranslation();
    const action = { label: t('common.retry'), onPress: onRetry };
    return (
        <AppearanceProvider>
            {hasFailed && (
                <EmptyState
                    icon="alert-circle-outline"
                    title={t('common.cannotOpen')}
                    hint={t('common.deviceFailure')}
                    action={action}
                />
            )}
        </AppearanceProvider>
    );
};

/** `services` are described in src/services/interfaces.js. */
const App = ({ services, navigationRef }) => {
    const [{ stores, hasFailed }, setOpened] = useState({});
    const open = useCallback(() => {
        openStores(services).then(
            (opened) => setOpened({ stores: opened }),
            () => setOpened({ hasFailed: true }),
        );
    }, [services]);
    useEffect(open, [open]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider>
                <ServicesContext value={services}>
                    {stores ? (
                        <OpenApp stores={stores} navigationRef={navigationRef} />
                    ) : (
                        <Opening hasFailed={hasFailed} onRetry={open} />
                    )}
                </ServicesContext>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
};

export default App;
