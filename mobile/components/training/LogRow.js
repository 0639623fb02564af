import { useTranslation } from 'react-i18next';
import { formatNumber, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import PendingBadge from '../PendingBadge.js';

const TYPE_ICONS = { training: 'dumbbell', competition: 'trophy-outline' };

/** `day` is the log's date in words, for a list that spans several; `name` is its workout's. */
const LogRow = ({ log, name, day, onPress }) => {
    const { t } = useTranslation();
    const { type, minutes, rpe, load, exercises } = log;
    return (
        <ListRow
            leading={<Disc icon={TYPE_ICONS[type]} />}
            title={name ?? t(`terms.sessionTypes.${type}`)}
            badge={<PendingBadge record={log} />}
            detail={joinDetails(
                day,
                t('terms.minutes', { minutes }),
                t('terms.rpe', { rpe }),
                exercises?.length > 0 && t('terms.exerciseCount', { count: exercises.length }),
            )}
            trailing={
                <Column align="flex-end">
                    <AppText variant="row" tone="blue">
                        {formatNumber(load)}
                    </AppText>
                    <AppText variant="caption">{t('terms.load')}</AppText>
                </Column>
            }
            onPress={onPress}
        />
    );
};

export default LogRow;
