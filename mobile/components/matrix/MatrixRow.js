import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatRatio, NO_FIGURE } from '../../src/i18n/format.js';
import { FONTS, TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import MatrixColumns from './MatrixColumns.js';
import ReadinessCell from './ReadinessCell.js';
import { notesOn, spokenWeek, zoneName, zoneTone } from './rowWords.js';

const Note = ({ text, tone = 'faint' }) => (
    <AppText variant="caption" tone={tone} style={tone !== 'faint' && styles.marked}>
        {text}
    </AppText>
);

const MatrixRow = ({ athlete, dayNames }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id, displayName, readiness, acwr, zone } = athlete;
    const workload = zone
        ? t('matrix.workload', { acwr: formatRatio(acwr), zone: zoneName(t, zone) })
        : t('terms.acwrValue', { value: NO_FIGURE });
    const leading = (
        <>
            <AppText variant="detailStrong" numberOfLines={2} style={styles.name}>
                {displayName}
            </AppText>
            <Note text={workload} tone={zoneTone(zone)} />
        </>
    );

    return (
        <Tappable
            style={styles.row}
            onPress={() => navigation.navigate('AthleteProfile', { athleteId: id })}
        >
            <MatrixColumns
                leading={leading}
                role="img"
                aria-label={spokenWeek(t, athlete, dayNames)}
            >
                {readiness.map((score, column) => (
                    <ReadinessCell key={dayNames[column]} readiness={score} />
                ))}
            </MatrixColumns>
            <Row isWrapping style={styles.notes}>
                {notesOn(t, athlete).map((note) => (
                    <Note key={note.text} {...note} />
                ))}
            </Row>
        </Tappable>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_SIZE, paddingVertical: 6, gap: 2 },
    name: { fontFamily: FONTS.bold },
    marked: { fontFamily: FONTS.semiBold },
    notes: { rowGap: 2 },
});

export default memo(MatrixRow);
