import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/i18n/format.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import ReadinessDisc from '../ReadinessDisc.js';
import { badgeFor } from './briefWords.js';
import SeenMark from './SeenMark.js';

/** An athlete from any of the brief's lists, with their `reasons` if they stand out. */
const RollCallRow = ({ athlete, reasons, onPress }) => {
    const { t } = useTranslation();
    const { displayName, readiness, hasNote, seen, reminded, sessions = [] } = athlete;
    const score = readiness !== undefined && <ReadinessDisc readiness={readiness} />;
    return (
        <Card isFlush>
            <ListRow
                leading={<Disc name={displayName} tone={score ? 'violet' : 'soft'} />}
                title={displayName}
                badge={
                    <>
                        {reasons && <Badge {...badgeFor(t, reasons)} />}
                        {seen && <SeenMark label={t('brief.response.seen')} />}
                    </>
                }
                detail={joinDetails(
                    ...sessions,
                    reminded && t('brief.reminded'),
                    hasNote && t('brief.rollCall.hasNote'),
                )}
                trailing={score}
                endIcon={null}
                onPress={onPress}
            />
        </Card>
    );
};

export default RollCallRow;
