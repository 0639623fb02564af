import { parseDecimal } from '@plimsoll/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import TextField from './TextField.js';

// What can't be read stays as text, which the schema then refuses with the field's range.
const valueOf = (text) => (text.trim() === '' ? null : (parseDecimal(text) ?? text));

const NumberField = ({ control, name, ...props }) => {
    const { field } = useController({ control, name });
    const [typed, setTyped] = useState('');
    const handleChangeText = (text) => {
        setTyped(text);
        field.onChange(valueOf(text));
    };
    return (
        <TextField
            control={control}
            name={name}
            inputMode="numeric"
            value={valueOf(typed) === field.value ? typed : String(field.value ?? '')}
            onChangeText={handleChangeText}
            {...props}
        />
    );
};

export default NumberField;
