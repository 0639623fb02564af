import {
    defaultBetterIs,
    eventKey,
    eventMatches,
    likelyUnit,
    settledBetterIs,
} from '@plimsoll/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipStrip from '../ChipStrip.js';
import TextField from '../forms/TextField.js';

const MOST_SUGGESTIONS = 8;

const suggest = (typed, names) => {
    const distinct = new Map();
    for (const name of names) if (!distinct.has(eventKey(name))) distinct.set(eventKey(name), name);
    return [...distinct.values()]
        .filter((name) => eventMatches(name, typed))
        .slice(0, MOST_SUGGESTIONS);
};

/**
 * An event's name, suggested from the `earlier` ones and then from common ones. The direction
 * follows the name, and unless `keepsUnit` or the user has chosen one, so does the unit.
 */
const EventField = ({ form, earlier, keepsUnit }) => {
    const { t } = useTranslation();
    const { control, setValue, getValues, getFieldState } = form;
    const typed = useWatch({ control, name: 'event' });
    const own = earlier.map(({ event }) => event);
    const suggestions = suggest(typed, [
        ...own,
        ...t('results.form.commonEvents', { returnObjects: true }),
    ]);

    const handleChange = (event) => {
        const known = earlier.find((one) => eventKey(one.event) === eventKey(event));
        const isChosen = keepsUnit || getFieldState('unit').isTouched;
        const unit = isChosen ? getValues('unit') : (known?.unit ?? likelyUnit(event));
        const usual =
            keepsUnit || getFieldState('betterIs').isTouched
                ? getValues('betterIs')
                : defaultBetterIs(unit);
        setValue('unit', unit);
        setValue('betterIs', settledBetterIs(earlier, { event, unit }) ?? usual);
        setValue('event', event, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
    };

    return (
        <>
            <TextField
                control={control}
                name="event"
                label={t('results.form.event')}
                placeholder={t('results.form.eventExample')}
                autoCorrect={false}
                onChangeText={handleChange}
            />
            <ChipStrip
                chips={suggestions.map((name) => ({
                    label: name,
                    icon: own.includes(name) && 'history',
                    isChosen: name === typed,
                    onPress: () => handleChange(name),
                }))}
            />
        </>
    );
};

export default EventField;
