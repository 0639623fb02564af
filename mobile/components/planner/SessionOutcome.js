import { useTranslation } from 'react-i18next';
import { formatDate, formatNumber, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Column from '../Column.js';
import StatTiles from '../StatTiles.js';
import { effortText } from './wording.js';

const SessionOutcome = ({ session, otherTeam }) => {
    const { t } = useTranslation();
    const tiles = [
        {
            value: `${session.done}/${session.total}`,
            caption: t('planner.session.status.done'),
            tone: 'ink',
        },
        {
            value: formatNumber(session.plannedLoad),
            caption: t('planner.session.plannedLoad'),
            tone: 'ink',
        },
        { value: formatNumber(session.actualLoad), caption: t('planner.session.actualLoad') },
    ];
    return (
        <>
            <Column gap={4}>
                <AppText variant="label">{formatDate(session.date, 'long')}</AppText>
                <AppText variant="title" role="heading">
                    {session.name}
                </AppText>
                <AppText tone="soft">{joinDetails(effortText(session), session.note)}</AppText>
            </Column>
            <StatTiles tiles={tiles} />
            {otherTeam && <Callout text={t('planner.otherTeam', { team: otherTeam.name })} />}
        </>
    );
};

export default SessionOutcome;
