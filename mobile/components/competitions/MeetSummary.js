import { useTranslation } from 'react-i18next';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Callout from '../Callout.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import StatTiles from '../StatTiles.js';

const Tally = ({ lines }) => {
    const { t } = useTranslation();
    const marked = lines.filter(({ value, status }) => value !== null || status);
    const tiles = [
        {
            value: new Set(lines.map(({ athleteId }) => athleteId)).size,
            caption: t('competitions.sheet.athletes'),
        },
        { value: `${marked.length}/${lines.length}`, caption: t('competitions.sheet.results') },
        {
            value: lines.filter(({ isPr }) => isPr).length,
            caption: t('competitions.sheet.prs'),
            tone: 'good',
        },
    ];
    return <StatTiles tiles={tiles} />;
};

const MeetSummary = ({ meet, lines, hasBegun, isStale, onEdit }) => {
    const { t } = useTranslation();
    const hasEntries = lines.length > 0;
    return (
        <>
            <Row align="flex-start">
                <Column isFilling gap={2}>
                    <AppText variant="label">
                        {joinDetails(formatDate(meet.date, 'full'), meet.location)}
                    </AppText>
                    <AppText variant="title" role="heading">
                        {meet.name}
                    </AppText>
                </Column>
                {onEdit && (
                    <IconButton
                        icon="pencil-outline"
                        tone="blue"
                        label={t('competitions.edit')}
                        onPress={onEdit}
                    />
                )}
            </Row>
            {hasEntries &&
                (hasBegun ? (
                    <Tally lines={lines} />
                ) : (
                    <Callout icon="timer-outline" text={t('competitions.sheet.notYet')} />
                ))}
            {hasEntries && hasBegun && isStale && (
                <Callout icon="cloud-off-outline" text={t('competitions.sheet.offline')} />
            )}
        </>
    );
};

export default MeetSummary;
