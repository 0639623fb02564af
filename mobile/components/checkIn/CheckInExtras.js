import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../Chip.js';
import TextField from '../forms/TextField.js';
import Row from '../Row.js';
import PainField from './PainField.js';

/** Pain or illness and the note, which stay out of the way until they are wanted. */
const CheckInExtras = ({ control, getValues }) => {
    const { t } = useTranslation();
    const [hasNote, setHasNote] = useState(Boolean(getValues('notes')));
    return (
        <>
            <Row isWrapping>
                <PainField control={control} />
                {!hasNote && (
                    <Chip
                        icon="note-text-outline"
                        label={t('common.addNote')}
                        onPress={() => setHasNote(true)}
                    />
                )}
            </Row>
            {hasNote && (
                <TextField
                    control={control}
                    name="notes"
                    label={t('checkIn.notes')}
                    placeholder={t('checkIn.notesExample')}
                    autoFocus={!getValues('notes')}
                    isOptional
                    multiline
                />
            )}
        </>
    );
};

export default memo(CheckInExtras);
