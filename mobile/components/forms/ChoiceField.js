import { useController } from 'react-hook-form';
import Choices from '../Choices.js';
import Labelled from './Labelled.js';

const ChoiceField = ({ control, name, label, hint, ...props }) => {
    const { field, fieldState } = useController({ control, name });
    return (
        <Labelled label={label} error={fieldState.error} hint={hint}>
            <Choices label={label} value={field.value} onChange={field.onChange} {...props} />
        </Labelled>
    );
};

export default ChoiceField;
