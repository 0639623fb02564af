import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useSetAlertState } from '../../src/hooks/useAlerts.js';
import Button from '../Button.js';
import Row from '../Row.js';

const AlertActions = ({ alert, isSecondTap }) => {
    const { t } = useTranslation();
    const { confirm, notify } = usePrompts();
    const isOpen = alert.state === 'open';
    const setState = useSetAlertState(alert);
    const acknowledge = useAction(() => setState('acknowledged'));
    const resolve = useAction(async () => {
        const isSure = await confirm({
            title: t('alerts.resolveQuestion.title'),
            message: t('alerts.resolveQuestion.message', { name: alert.athleteName }),
            action: t('alerts.resolve'),
            tone: 'violet',
        });
        if (!isSure) return;
        await setState('resolved');
        notify(t('alerts.resolved'));
    });

    return (
        <Row align="stretch">
            {isOpen && (
                <Button
                    isFilling
                    variant="outline"
                    label={t('alerts.acknowledge')}
                    onPress={() => !isSecondTap() && acknowledge.run()}
                />
            )}
            <Button isFilling variant="outline" label={t('alerts.resolve')} onPress={resolve.run} />
        </Row>
    );
};

export default AlertActions;
