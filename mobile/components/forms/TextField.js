import { useController } from 'react-hook-form';
import Input from './Input.js';
import Labelled from './Labelled.js';

/** With `isOptional`, an empty box is null. */
const TextField = ({ control, name, label, hint, isOptional, isFilling, ...props }) => {
    const { field, fieldState } = useController({ control, name });
    return (
        <Labelled label={label} error={fieldState.error} hint={hint} isFilling={isFilling}>
            <Input
                ref={field.ref}
                label={label}
                value={field.value ?? ''}
                onChangeText={(text) => field.onChange(isOptional && text === '' ? null : text)}
                onBlur={field.onBlur}
                isInvalid={fieldState.invalid}
                {...props}
            />
        </Labelled>
    );
};

export default TextField;
