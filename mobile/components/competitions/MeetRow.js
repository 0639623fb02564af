import { daysBetween } from '@plimsoll/core';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatDay, joinDetails } from '../../src/i18n/format.js';
import { RADIUS, tintOf, usePalette } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import ListRow from '../ListRow.js';

const COUNT_DOWN_DAYS = 30;

const DateTile = ({ date, tone }) => (
    <View aria-hidden style={[styles.tile, { backgroundColor: tintOf(usePalette(), tone) }]}>
        <AppText variant="label" tone={tone} allowFontScaling={false}>
            {moment(date).format('MMM')}
        </AppText>
        <AppText variant="stat" tone={tone} allowFontScaling={false} style={styles.day}>
            {formatDate(date, 'dayNumber')}
        </AppText>
    </View>
);

/** A competition's name, day and place, over a `note`. It takes a ListRow's other props. */
const MeetRow = ({ meet: { name, date, location }, today, note, ...props }) => {
    const { t } = useTranslation();
    const count = daysBetween(today, date);
    const countdown =
        count > 1 &&
        count <= COUNT_DOWN_DAYS &&
        t('competitions.inDays', { count, day: formatDate(date, 'dayName') });
    return (
        <ListRow
            leading={<DateTile date={date} tone={count < 0 ? 'soft' : 'violet'} />}
            title={name}
            detail={[joinDetails(countdown || formatDay(date, today), location), note]
                .filter(Boolean)
                .join('\n')}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    tile: {
        width: 52,
        height: 56,
        marginVertical: 4,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center',
    },
    day: { marginBottom: -3 },
});

export default MeetRow;
