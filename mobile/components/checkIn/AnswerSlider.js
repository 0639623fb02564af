import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../src/theme/index.js';

export const THUMB_SIZE = 22;

/** A slider with no answer until it is touched. Screen readers use the buttons beside it. */
const AnswerSlider = ({ range: { min, max }, step, value, onChange, style }) => {
    const palette = usePalette();
    const isAnswered = value !== null;
    return (
        <View aria-hidden style={style}>
            <Slider
                minimumValue={min}
                maximumValue={max}
                step={step}
                value={value ?? (min + max) / 2}
                onValueChange={onChange}
                // Touching the resting thumb is an answer too, though its value doesn't change.
                onSlidingComplete={onChange}
                tapToSeek
                thumbSize={THUMB_SIZE}
                thumbTintColor={isAnswered ? palette.violet : palette.track}
                minimumTrackTintColor={isAnswered ? palette.violet : palette.track}
                maximumTrackTintColor={palette.track}
                style={styles.slider}
            />
        </View>
    );
};

const styles = StyleSheet.create({ slider: { height: 32 } });

export default AnswerSlider;
