import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/Button.js';
import Callout from '../components/Callout.js';
import Column from '../components/Column.js';
import Page from '../components/Page.js';
import AccountSection from '../components/settings/AccountSection.js';
import DataSection from '../components/settings/DataSection.js';
import IdentityCard from '../components/settings/IdentityCard.js';
import NotificationSection from '../components/settings/NotificationSection.js';
import SettingsChoice from '../components/settings/SettingsChoice.js';
import SignOutButton from '../components/settings/SignOutButton.js';
import { useDeviceValue } from '../src/hooks/useSavedValue.js';
import { useIsOffline } from '../src/hooks/useSync.js';
import { SMALL_GAP } from '../src/theme/index.js';

const THEME_ICONS = { system: 'cellphone', light: 'weather-sunny', dark: 'weather-night' };

const SettingsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [theme, chooseTheme] = useDeviceValue('theme', 'system');
    const isOffline = useIsOffline();
    return (
        <Page>
            {isOffline && (
                <Callout icon="cloud-off-outline" tone="caution" text={t('settings.offline')} />
            )}
            <IdentityCard />
            <AccountSection />
            <SettingsChoice
                heading={t('settings.theme.heading')}
                icons={THEME_ICONS}
                labelOf={(option) => t(`settings.theme.${option}`)}
                value={theme}
                onChange={chooseTheme}
            />
            <NotificationSection />
            <DataSection />
            <Column gap={SMALL_GAP} style={styles.exits}>
                <SignOutButton />
                <Button
                    variant="quiet"
                    label={t('settings.deletion.title')}
                    onPress={() => navigation.navigate('DeleteAccount')}
                />
            </Column>
        </Page>
    );
};

const styles = StyleSheet.create({ exits: { marginTop: SMALL_GAP } });

export default SettingsScreen;
