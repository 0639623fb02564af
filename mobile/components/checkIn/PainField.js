import { reportsPainOrIllness } from '@plimsoll/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip.js';
import PainSheet from './PainSheet.js';
import { describeReport } from './painWords.js';

const PainField = ({ control }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const fields = [
        useController({ control, name: 'ill' }).field,
        useController({ control, name: 'painArea' }).field,
        useController({ control, name: 'painSide' }).field,
    ];
    const report = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
    const words = reportsPainOrIllness(report) && describeReport(t, report);

    const handleChange = (changes) => {
        for (const { name, onChange } of fields) if (name in changes) onChange(changes[name]);
    };

    return (
        <>
            <Chip
                icon="bandage"
                label={words || t('pain.title')}
                aria-label={words ? t('pain.change', { report: words }) : t('pain.title')}
                isChosen={Boolean(words)}
                onPress={() => setOpen(true)}
            />
            {isOpen && (
                <PainSheet report={report} onChange={handleChange} onClose={() => setOpen(false)} />
            )}
        </>
    );
};

export default PainField;
