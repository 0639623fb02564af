import { addDays } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useCopyWeek } from '../../src/hooks/usePlannedWeek.js';
import Button from '../Button.js';
import Row from '../Row.js';
import { weekRangeText } from './wording.js';

const WeekActions = ({ teamId, monday, today }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm, notify } = usePrompts();
    const copy = useCopyWeek({
        onDone: ({ items: { length: count } }) =>
            count > 0
                ? notify(t('planner.copy.done', { count }))
                : notify(t('planner.copy.nothing'), 'blue'),
    });

    const handleCopy = async () => {
        const from = weekRangeText(addDays(monday, -7));
        const question = {
            title: t('planner.copy.title', { from }),
            message: t('planner.copy.message'),
            action: t('planner.copy.confirm'),
            tone: 'violet',
        };
        if (await confirm(question)) copy.run(teamId, monday);
    };

    return (
        <Row align="stretch">
            <Button
                isFilling
                variant="outline"
                label={t('planner.copy.action')}
                isBusy={copy.isBusy}
                onPress={handleCopy}
            />
            <Button
                isFilling
                icon="plus"
                label={t('planner.assign.action')}
                onPress={() =>
                    navigation.navigate('Assign', { date: monday > today ? monday : today })
                }
            />
        </Row>
    );
};

export default WeekActions;
