import { CODE_LENGTH } from '@plimsoll/core';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import { inputBox } from './Input.js';
import Labelled from './Labelled.js';

/** Six boxes drawn under one real input, so that pasting and autofill work. */
const CodeBoxes = ({ control, name, label, onComplete }) => {
    const styles = useStyles(stylesFor);
    const { field, fieldState } = useController({ control, name });

    const handleChangeText = (text) => {
        const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
        const isNew = digits !== field.value;
        field.onChange(digits);
        if (isNew && digits.length === CODE_LENGTH) onComplete();
    };

    return (
        <Labelled error={fieldState.error}>
            <Row>
                {Array.from({ length: CODE_LENGTH }, (_, index) => (
                    <View
                        key={index}
                        aria-hidden
                        style={[
                            styles.box,
                            index === field.value.length && styles.next,
                            fieldState.invalid && styles.invalid,
                        ]}
                    >
                        <AppText variant="stat">{field.value[index]}</AppText>
                    </View>
                ))}
                <TextInput
                    aria-label={label}
                    value={field.value}
                    onChangeText={handleChangeText}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    autoFocus
                    caretHidden
                    style={[StyleSheet.absoluteFill, styles.input]}
                />
            </Row>
        </Labelled>
    );
};

const stylesFor = (palette) => ({
    box: {
        ...inputBox(palette),
        flex: 1,
        minHeight: 58,
        paddingHorizontal: 0,
        alignItems: 'center',
        justifyContent: 'center',
    },
    next: { borderColor: palette.violet },
    invalid: { borderColor: palette.bad },
    // iOS sends no touches to a view that is any fainter.
    input: { opacity: 0.02, color: palette.card },
});

export default CodeBoxes;
