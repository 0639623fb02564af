import { addDays } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useCopyWeek } from '../../src/hooks/usePlannedWeek.js';
import Button from '../Button.js';
import Row from '../Row.js';
import { weekRangeText } from './wording.js';

const WeekActions = ({ teamId, monday, today }) => {
    const { t } = useTranslation('translation', { keyPrefix: 'planner' });
    const navigation = useNavigation();
    const { confirm, notify } = usePrompts();
    const copy = useCopyWeek({
        onDone: ({ items: { length: count } }) =>
            count > 0 ? notify(t('copy.done', { count })) : notify(t('copy.nothing'), 'blue'),
    });

    const handleCopy = async () => {
        const from = weekRangeText(addDays(monday, -7));
        const question = {
            title: t('copy.title', { from }),
            message: t('copy.message'),
            action: t('copy.confirm'),
            tone: 'violet',
        };
        if (await confirm(question)) copy.run(teamId, monday);
    };

    return (
        <Row align="stretch">
            <Button
                isFilling
                variant="outline"
                label={t('copy.action')}
                isBusy={copy.isBusy}
                onPress={handleCopy}
            />
            <Button
                isFilling
                icon="plus"
                label={t('assign.action')}
                onPress={() =>
                    navigation.navigate('Assign', { date: monday > today ? monday : today })
                }
            />
        </Row>
    );
};

export default WeekActions;
