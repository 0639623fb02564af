import { dayOnDevice, LIMITS, timeOnDevice } from '@plimsoll/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../src/context/appContexts.js';
import { useIsNarrow } from '../../src/hooks/useIsNarrow.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatDay } from '../../src/i18n/format.js';
import { SMALL_GAP, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';
import { inputBox } from './Input.js';
import Labelled from './Labelled.js';

const pickerDate = (date, clockTime) => date && new Date(timeOnDevice(date, clockTime));

const DateField = ({
    control,
    name = 'date',
    label,
    earliest = LIMITS.earliestDate,
    latest,
    isFilling,
}) => {
    const { t } = useTranslation();
    const { DatePicker } = useServices();
    const styles = useStyles(stylesFor);
    const { field, fieldState } = useController({ control, name });
    const [isPicking, setPicking] = useState(false);
    // Half of a narrow phone has no room for both the icon and a long date.
    const isTight = useIsNarrow() && isFilling;
    const heading = label ?? t('common.date');
    const shown = formatDay(field.value, useToday());

    const handleConfirm = (picked) => {
        setPicking(false);
        field.onChange(dayOnDevice(picked));
    };

    return (
        <Labelled label={heading} error={fieldState.error} isFilling={isFilling}>
            <Tappable
                aria-label={`${heading}: ${shown}`}
                onPress={() => setPicking(true)}
                style={styles.box}
            >
                {!isTight && <Icon name="calendar-blank-outline" size={20} />}
                <AppText style={styles.date}>{shown}</AppText>
            </Tappable>
            <DatePicker
                isVisible={isPicking}
                mode="date"
                date={pickerDate(field.value, '12:00')}
                minimumDate={pickerDate(earliest, '00:00')}
                maximumDate={pickerDate(latest, '23:59')}
                onConfirm={handleConfirm}
                onCancel={() => setPicking(false)}
            />
        </Labelled>
    );
};

const stylesFor = (palette) => ({
    box: {
        ...inputBox(palette),
        flexDirection: 'row',
        alignItems: 'center',
        gap: SMALL_GAP,
        paddingRight: 0,
    },
    date: { flexShrink: 1 },
});

export default DateField;
