import { useTranslation } from 'react-i18next';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import { badgeFor, describeReasons } from './briefWords.js';
import SeenMark from './SeenMark.js';

const AttentionRow = ({ athlete, isSeen, onPress }) => {
    const { t } = useTranslation();
    const badge = badgeFor(t, athlete.reasons);
    return (
        <Card isFlush stripe={badge.tone}>
            <ListRow
                leading={<Disc name={athlete.displayName} />}
                title={athlete.displayName}
                badge={
                    <>
                        <Badge {...badge} />
                        {isSeen && <SeenMark label={t('brief.response.seen')} />}
                    </>
                }
                detail={describeReasons(t, athlete)}
                onPress={onPress}
            />
        </Card>
    );
};

export default AttentionRow;
