import { defaultBetterIs, MARK_UNITS, settledBetterIs, standardUnit } from '@plimsoll/core';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Choices from '../Choices.js';
import ChoiceField from '../forms/ChoiceField.js';
import Input from '../forms/Input.js';
import Labelled from '../forms/Labelled.js';

const OWN = '';
const CHOSEN = { shouldDirty: true, shouldTouch: true };

/** An event's unit and direction. `earlier` are the events that already have one. */
const MeasureFields = ({ form, earlier, reversalHint }) => {
    const { control, setValue, clearErrors, getFieldState } = form;
    const { t } = useTranslation();
    const [event, betterIs] = useWatch({ control, name: ['event', 'betterIs'] });
    const { field, fieldState } = useController({ control, name: 'unit' });
    // Typing "mph" passes through "m", which must not close the box.
    const [isTyping, setTyping] = useState(false);
    const isOwn = isTyping || !MARK_UNITS.includes(field.value);
    const settledIn = (unit) => settledBetterIs(earlier, { event, unit: standardUnit(unit) });

    const handleUnit = (unit) => {
        setValue('unit', unit, CHOSEN);
        const usual = getFieldState('betterIs').isTouched ? betterIs : defaultBetterIs(unit);
        setValue('betterIs', settledIn(unit) ?? usual);
        clearErrors(['unit', 'mark']);
    };
    const handleChoice = (unit) => {
        setTyping(unit === OWN);
        if (unit !== OWN || !isOwn) handleUnit(unit);
    };

    return (
        <>
            <Labelled label={t('results.form.unit')} error={fieldState.error}>
                <Choices
                    isWrapping
                    label={t('results.form.unit')}
                    options={[
                        ...MARK_UNITS.map((value) => ({
                            value,
                            label: t(`results.form.units.${value}`),
                        })),
                        { value: OWN, label: t('results.form.otherUnit') },
                    ]}
                    value={isOwn ? OWN : field.value}
                    onChange={handleChoice}
                />
                {isOwn && (
                    <Input
                        label={t('results.form.ownUnit')}
                        placeholder={t('results.form.ownUnitExample')}
                        autoCapitalize="none"
                        autoCorrect={false}
                        isInvalid={fieldState.invalid}
                        value={field.value}
                        onChangeText={(unit) => {
                            setTyping(true);
                            handleUnit(unit);
                        }}
                    />
                )}
            </Labelled>
            <ChoiceField
                control={control}
                name="betterIs"
                label={t('results.form.betterIs')}
                hint={(settledIn(field.value) ?? betterIs) !== betterIs && reversalHint}
                options={[
                    {
                        value: 'lower',
                        icon: 'arrow-down',
                        label: t('results.form.directions.lower'),
                    },
                    {
                        value: 'higher',
                        icon: 'arrow-up',
                        label: t('results.form.directions.higher'),
                    },
                ]}
                onChange={(direction) => setValue('betterIs', direction, CHOSEN)}
            />
        </>
    );
};

export default MeasureFields;
