import {
    formatMark,
    markExamples,
    markText,
    parseMark,
    resultGroupKey,
    standardUnit,
    marginOver,
} from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../src/i18n/format.js';
import { FONTS, TYPE } from '../../src/theme/index.js';
import TextField from '../forms/TextField.js';
import { MARK_KEYBOARD } from './markKeyboard.js';
import { formatMargin } from './wording.js';

// In words, 4:05:32 can't be mistaken for 4:05.32.
const spellTime = (t, mark) =>
    markText(mark)
        .split(':')
        .map((part, index, parts) =>
            t(`results.form.spans.${parts.length - 1 - index}`, {
                part: part.replace(/^0(?=\d)/, ''),
            }),
        )
        .join(' ');

const standingOf = (t, value, record) =>
    marginOver(record, value) > 0
        ? t('results.form.beatsRecord', { margin: formatMargin(record, value) })
        : t('results.form.recordIs', { mark: formatMark(record) });

/** The typed mark, and beneath it how it was read and how it stands against the PR. */
const MarkField = ({ control, groups, editedId, ...props }) => {
    const { t } = useTranslation();
    const { mark, event, betterIs, ...typed } = useWatch({ control });
    const unit = standardUnit(typed.unit);
    const { value, status, error } = parseMark(mark, unit);
    const record = groups.find(({ key }) => key === resultGroupKey({ event, unit }))?.best;
    const hasRival = record && record.id !== editedId && record.betterIs === betterIs;

    const describe = () => {
        if (error)
            return t('results.form.markExamples', { examples: markExamples(unit).join(', ') });
        if (status) return t(`results.statuses.${status}`);
        const reading = unit === 's' ? spellTime(t, { value, unit }) : formatMark({ value, unit });
        return joinDetails(
            t('results.form.readAs', { mark: reading }),
            hasRival && standingOf(t, value, record),
        );
    };

    return (
        <TextField
            control={control}
            name="mark"
            label={t('results.form.mark')}
            hint={describe()}
            style={styles.mark}
            {...MARK_KEYBOARD}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    mark: { minHeight: 58, fontFamily: FONTS.bold, fontSize: TYPE.stat.fontSize },
});

export default MarkField;
