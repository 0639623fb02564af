import { RANGES } from '@plimsoll/core';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatNumber } from '../../src/i18n/format.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import AnswerSlider from './AnswerSlider.js';
import QuestionCard from './QuestionCard.js';

const { min, max } = RANGES.hoursSlept;
const STEP = 0.5;

const HoursQuestion = ({ control }) => {
    const { t } = useTranslation();
    const { value, onChange } = useController({ control, name: 'hoursSlept' }).field;
    const nudge = (change) => onChange(Math.min(max, Math.max(min, (value ?? max / 2) + change)));
    const clear = (
        <IconButton
            icon="close-circle-outline"
            size={18}
            tone="faint"
            label={t('checkIn.clearSleep')}
            onPress={() => onChange(null)}
            style={styles.clear}
        />
    );

    return (
        <QuestionCard
            icon="bed-outline"
            title={t('terms.hoursSlept')}
            answer={value === null ? null : t('terms.hours', { hours: formatNumber(value, 1) })}
            action={value !== null && clear}
        >
            <Row gap={0}>
                <IconButton
                    icon="minus"
                    size={20}
                    tone="soft"
                    label={t('checkIn.lessSleep')}
                    onPress={() => nudge(-STEP)}
                />
                <AnswerSlider
                    range={RANGES.hoursSlept}
                    step={STEP}
                    value={value}
                    onChange={onChange}
                    style={styles.slider}
                />
                <IconButton
                    icon="plus"
                    size={20}
                    tone="soft"
                    label={t('checkIn.moreSleep')}
                    onPress={() => nudge(STEP)}
                />
            </Row>
        </QuestionCard>
    );
};

const styles = StyleSheet.create({ slider: { flex: 1 }, clear: { margin: -12 } });

export default memo(HoursQuestion);
