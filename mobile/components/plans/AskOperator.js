import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useMe, usePrompts } from '../../src/context/appContexts.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import { tierName } from './planWording.js';

/** Where no store is plugged in, whoever runs the server grants plans. */
const AskOperator = ({ email, tier }) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const me = useMe();
    if (!email) return <Callout text={t('plans.operator.unknown')} />;

    const facts = { tier: tierName(tier), name: me.displayName, account: me.email ?? me.id };
    const part = (name) => `${name}=${encodeURIComponent(t(`plans.operator.${name}`, facts))}`;
    const handleAsk = () =>
        Linking.openURL(`mailto:${email}?${part('subject')}&${part('body')}`).catch(() =>
            notify(t('plans.operator.noMailApp', { email }), 'caution'),
        );

    return (
        <>
            <Button
                icon="email-outline"
                label={t('plans.operator.action', facts)}
                onPress={handleAsk}
            />
            <AppText variant="detail" isCentered selectable>
                {t('plans.operator.known', { email })}
            </AppText>
        </>
    );
};

export default AskOperator;
