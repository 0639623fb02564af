import { formatMark } from '@plimsoll/core';
import { StyleSheet } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';
import PendingBadge from '../PendingBadge.js';
import PrBadge from './PrBadge.js';

/** Titled by its event, or with `isInEvent` by its date. `meet` is the competition's name. */
const ResultRow = ({ result, meet, isInEvent, onPress }) => {
    const day = formatDate(result.date, 'withYear');
    return (
        <ListRow
            title={isInEvent ? day : result.event}
            titleVariant={isInEvent ? 'strong' : 'row'}
            detail={joinDetails(!isInEvent && day, meet)}
            badge={
                <>
                    <PrBadge result={result} />
                    <PendingBadge record={result} />
                </>
            }
            trailing={
                <AppText variant="row" tone={result.status ? 'soft' : 'blue'} style={styles.mark}>
                    {formatMark(result)}
                </AppText>
            }
            onPress={onPress}
        />
    );
};

const styles = StyleSheet.create({ mark: { maxWidth: '45%', textAlign: 'right' } });

export default ResultRow;
