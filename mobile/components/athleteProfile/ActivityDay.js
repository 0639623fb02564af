import { useTranslation } from 'react-i18next';
import { formatDay } from '../../src/i18n/format.js';
import { SMALL_GAP } from '../../src/theme/index.js';
import PainBadge from '../checkIn/PainBadge.js';
import Column from '../Column.js';
import ListRow from '../ListRow.js';
import ReadinessDisc from '../ReadinessDisc.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import LogRow from '../training/LogRow.js';

const CheckInRow = ({ checkIn, onPress }) => {
    const { t } = useTranslation();
    const { kind, notes, readiness } = checkIn;
    return (
        <ListRow
            leading={<ReadinessDisc readiness={readiness} />}
            title={t(`terms.checkInKinds.${kind}`)}
            badge={<PainBadge checkIn={checkIn} />}
            detail={notes}
            onPress={onPress}
        />
    );
};

const ActivityDay = ({ day: { date, checkIns, logs }, today, onPickDay }) => {
    const handlePress = onPickDay && (() => onPickDay(date));
    return (
        <Column gap={SMALL_GAP}>
            <SectionHeading variant="label" title={formatDay(date, today)} />
            <RowGroup>
                {checkIns.map((checkIn) => (
                    <CheckInRow key={checkIn.id} checkIn={checkIn} onPress={handlePress} />
                ))}
                {logs.map((log) => (
                    <LogRow key={log.id} log={log} onPress={handlePress} />
                ))}
            </RowGroup>
        </Column>
    );
};

export default ActivityDay;
