import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import AppText from '../components/AppText.js';
import BrandMark from '../components/BrandMark.js';
import Button from '../components/Button.js';
import Callout from '../components/Callout.js';
import Column from '../components/Column.js';
import Disc from '../components/Disc.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import { useStores } from '../src/context/appContexts.js';
import { usePlatformSignIn, useSignInMethods } from '../src/hooks/useSignIn.js';
import { GAP, GUTTER } from '../src/theme/index.js';

const PROMISES = { checkIn: 'weather-sunset-up', load: 'chart-line', offline: 'cloud-off-outline' };

const WelcomeScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { top } = useSafeAreaInsets();
    const { wasEnded } = useStore(useStores().session.store);
    const { hasSms, platform } = useSignInMethods();
    const platformSignIn = usePlatformSignIn();
    const byCode = (channel) => ({
        label: t(`signIn.continueWith.${channel}`),
        onPress: () => navigation.navigate('SignIn', { channel }),
    });

    const footer = (
        <>
            {wasEnded && <Callout text={t('signIn.welcome.ended')} />}
            <Button icon="email-outline" {...byCode('email')} />
            {hasSms && <Button icon="cellphone" variant="outline" {...byCode('phone')} />}
            {platform && (
                <Button
                    icon={platform}
                    variant="outline"
                    label={t(`signIn.continueWith.${platform}`)}
                    isBusy={platformSignIn.isBusy}
                    onPress={platformSignIn.run}
                />
            )}
        </>
    );

    return (
        <Page footer={footer}>
            <Column align="center" gap={GAP} style={[styles.pitch, { paddingTop: top }]}>
                <BrandMark size={96} />
                <AppText variant="figure" role="heading">
                    {t('common.appName')}
                </AppText>
                <AppText tone="soft" isCentered>
                    {t('signIn.welcome.tagline')}
                </AppText>
                <Column gap={GAP} style={styles.promises}>
                    {Object.entries(PROMISES).map(([name, icon]) => (
                        <Row key={name} gap={GAP}>
                            <Disc icon={icon} />
                            <AppText style={styles.promise}>{t(`signIn.welcome.${name}`)}</AppText>
                        </Row>
                    ))}
                </Column>
            </Column>
        </Page>
    );
};

const styles = StyleSheet.create({
    pitch: { flexGrow: 1, justifyContent: 'center' },
    promises: { marginTop: GUTTER, maxWidth: '100%' },
    promise: { flexShrink: 1 },
});

export default WelcomeScreen;
