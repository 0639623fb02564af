import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '../../src/i18n/format.js';
import { useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import { ROW_INSETS } from './GroupSlice.js';
import MatrixColumns, { LARGEST_CELL_SCALE } from './MatrixColumns.js';

// Screen readers skip it, since each row names its own days.
const DayHeadings = ({ days, today }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const leading = (
        <>
            <AppText variant="badge" tone="soft">
                {t('matrix.columns.athlete')}
            </AppText>
            <AppText variant="caption">{t('matrix.columns.workload')}</AppText>
        </>
    );
    return (
        <View aria-hidden style={styles.headings}>
            <MatrixColumns leading={leading}>
                {days.map((day) => (
                    <Column key={day} isFilling>
                        <AppText
                            isCentered
                            variant={day === today ? 'badge' : 'caption'}
                            tone={day === today ? 'blue' : 'soft'}
                            maxFontSizeMultiplier={LARGEST_CELL_SCALE}
                        >
                            {`${formatDate(day, 'dayName')[0]}\n${formatDate(day, 'dayNumber')}`}
                        </AppText>
                    </Column>
                ))}
            </MatrixColumns>
        </View>
    );
};

const stylesFor = (palette) => ({
    headings: { ...ROW_INSETS, paddingTop: 10, paddingBottom: 6, backgroundColor: palette.page },
});

export default DayHeadings;
