import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import Choices from '../Choices.js';

/** `ranges` are numbers of days. With `isPinned` it stands above a Page, not inside one. */
const RangeChoices = ({ ranges, isPinned, ...choice }) => {
    const { t } = useTranslation();
    const options = ranges.map((days) => ({
        value: days,
        label: t('charts.rangeLong', { days }),
    }));
    return (
        <View style={isPinned && styles.pinned}>
            <Choices label={t('charts.range')} options={options} {...choice} />
        </View>
    );
};

const styles = StyleSheet.create({
    pinned: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: SMALL_GAP },
});

export default RangeChoices;
