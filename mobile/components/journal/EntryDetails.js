import { dayOnDevice, LIMITS, timeOnDevice } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../src/context/appContexts.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatDay } from '../../src/i18n/format.js';
import { GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import Chip from '../Chip.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import { formatTags } from './formatTags.js';
import TagSheet from './TagSheet.js';

/** One line for the date and the tags, which leaves the rest to the text and the keyboard. */
const EntryDetails = ({ draft: { date, tags }, onChange, onDelete }) => {
    const { t } = useTranslation();
    const { DatePicker } = useServices();
    const today = useToday();
    const [editing, setEditing] = useState(null);
    const day = formatDay(date, today);
    const hasTags = tags.length > 0;
    const handleClose = () => setEditing(null);
    const handlePick = (picked) => {
        handleClose();
        onChange({ date: dayOnDevice(picked) });
    };

    return (
        <Row gap={0} style={styles.line}>
            <ScrollView
                horizontal
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.chips}
            >
                <Chip
                    icon="calendar-blank-outline"
                    label={day}
                    aria-label={`${t('common.date')}: ${day}`}
                    onPress={() => setEditing('date')}
                />
                <Chip
                    icon="tag-outline"
                    label={hasTags ? formatTags(...tags) : t('journal.tags.add')}
                    aria-label={t(`journal.tags.${hasTags ? 'change' : 'add'}`, {
                        tags: tags.join(', '),
                    })}
                    isChosen={hasTags}
                    onPress={() => setEditing('tags')}
                />
            </ScrollView>
            {onDelete && (
                <IconButton
                    icon="trash-can-outline"
                    tone="soft"
                    label={t('journal.delete')}
                    onPress={onDelete}
                />
            )}
            <DatePicker
                isVisible={editing === 'date'}
                mode="date"
                date={new Date(timeOnDevice(date, '12:00'))}
                minimumDate={new Date(timeOnDevice(LIMITS.earliestDate, '00:00'))}
                maximumDate={new Date(timeOnDevice(today, '23:59'))}
                onConfirm={handlePick}
                onCancel={handleClose}
            />
            {editing === 'tags' && (
                <TagSheet
                    tags={tags}
                    onChange={(next) => onChange({ tags: next })}
                    onClose={handleClose}
                />
            )}
        </Row>
    );
};

const styles = StyleSheet.create({
    line: { paddingRight: 6 },
    chips: { paddingLeft: GUTTER, paddingVertical: SMALL_GAP, gap: SMALL_GAP },
});

export default EntryDetails;
