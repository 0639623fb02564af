import { addDays } from '@plimsoll/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../src/i18n/format.js';
import { GAP } from '../../src/theme/index.js';
import Chip from '../Chip.js';
import ChoiceField from '../forms/ChoiceField.js';
import DateField from '../forms/DateField.js';
import EffortField from '../forms/EffortField.js';
import NumberField from '../forms/NumberField.js';
import TextField from '../forms/TextField.js';
import Row from '../Row.js';
import SameDayNote from './SameDayNote.js';

const WEEK_COUNTS = [1, 2, 3, 4, 6, 8, 12];

const RepeatField = ({ control }) => {
    const { t } = useTranslation();
    const [date, weeks] = useWatch({ control, name: ['date', 'weeks'] });
    const day = formatDate(addDays(date, 7 * (weeks - 1)), 'long');
    return (
        <ChoiceField
            control={control}
            name="weeks"
            label={t('planner.assign.repeat')}
            hint={weeks > 1 && t('planner.assign.repeatHint', { count: weeks, day })}
            options={WEEK_COUNTS.map((count) => ({
                value: count,
                label:
                    count === 1 ? t('planner.assign.once') : t('planner.assign.weeks', { count }),
            }))}
            isWrapping
        />
    );
};

/** When and how hard. Repeating and the note stay folded until they are wanted. */
const DraftFields = ({ control, teamId, today }) => {
    const { t } = useTranslation();
    const [hasRepeat, setRepeat] = useState(false);
    const [hasNote, setNote] = useState(false);
    return (
        <>
            <Row align="flex-start" gap={GAP}>
                <DateField control={control} earliest={today} isFilling />
                <NumberField
                    control={control}
                    name="plannedMinutes"
                    label={t('planner.assign.minutes')}
                    isFilling
                />
            </Row>
            <SameDayNote control={control} teamId={teamId} />
            <EffortField control={control} name="plannedRpe" label={t('planner.assign.rpe')} />
            {hasRepeat && <RepeatField control={control} />}
            {hasNote && (
                <TextField
                    control={control}
                    name="note"
                    label={t('planner.assign.note')}
                    placeholder={t('planner.assign.noteExample')}
                    autoFocus
                    multiline
                    isOptional
                />
            )}
            {!(hasRepeat && hasNote) && (
                <Row isWrapping>
                    {!hasRepeat && (
                        <Chip
                            icon="repeat"
                            label={t('planner.assign.repeat')}
                            onPress={() => setRepeat(true)}
                        />
                    )}
                    {!hasNote && (
                        <Chip
                            icon="note-text-outline"
                            label={t('common.addNote')}
                            onPress={() => setNote(true)}
                        />
                    )}
                </Row>
            )}
        </>
    );
};

export default DraftFields;
