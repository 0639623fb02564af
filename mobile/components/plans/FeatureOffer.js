import { FEATURE_TIERS } from '@plimsoll/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrompts } from '../../src/context/appContexts.js';
import { GAP, SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import LinkButton from '../LinkButton.js';
import Page from '../Page.js';
import PointList from '../PointList.js';
import { FEATURE_ICONS } from './featureIcons.js';
import { tierName } from './planWording.js';

/** What stands in for a paid screen. It opens the upgrade sheet once, unless the app is offline. */
const FeatureOffer = ({ feature, isOffline }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const hasOffered = useRef(false);
    const { name, pitch, points } = t(`plans.features.${feature}`, { returnObjects: true });
    const tier = FEATURE_TIERS[feature];

    useEffect(() => {
        if (!isFocused || isOffline || hasOffered.current) return;
        hasOffered.current = true;
        offerUpgrade({ feature });
    }, [feature, isFocused, isOffline, offerUpgrade]);

    const unlock = (
        <Button
            icon="lock-open-variant-outline"
            label={t('plans.unlock', { tier: tierName(tier) })}
            onPress={() => offerUpgrade({ feature })}
        />
    );
    return (
        <Page isRefreshable footer={unlock}>
            <Column gap={20} style={styles.offer}>
                <Column gap={SMALL_GAP} align="center">
                    <Disc icon={FEATURE_ICONS[feature]} size={72} />
                    <AppText variant="stat" role="heading" isCentered>
                        {name}
                    </AppText>
                    <AppText tone="soft" isCentered>
                        {pitch}
                    </AppText>
                    <Badge label={t(`plans.includedIn.${tier}`)} />
                </Column>
                <Card style={styles.points}>
                    <PointList points={points} icon="check" tone="violet" />
                </Card>
                <LinkButton
                    label={t('plans.seePlans')}
                    onPress={() => navigation.navigate('Plans')}
                    style={styles.link}
                />
            </Column>
        </Page>
    );
};

const styles = StyleSheet.create({
    offer: { flexGrow: 1, justifyContent: 'center' },
    link: { alignSelf: 'center' },
    points: { gap: GAP },
});

export default FeatureOffer;
