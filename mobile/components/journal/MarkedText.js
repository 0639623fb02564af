import { Text } from 'react-native';
import { tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';

/** Text with what a search found highlighted. `runs` are those of core's `previewOfEntry`. */
const MarkedText = ({ runs, ...props }) => {
    const styles = useStyles(stylesFor);
    if (runs.length === 0) return null;
    // Runs take turns, so the spaces between them can all go with the plain ones.
    const parts = runs.map(({ text, isMatch }, at) =>
        isMatch ? (
            <Text key={at} style={styles.match}>
                {text}
            </Text>
        ) : (
            `${at > 0 ? ' ' : ''}${text}${at < runs.length - 1 ? ' ' : ''}`
        ),
    );
    return <AppText {...props}>{parts.length === 1 ? parts[0] : parts}</AppText>;
};

const stylesFor = (palette) => ({
    match: { color: palette.ink, backgroundColor: tintOf(palette, 'caution', 0.3) },
});

export default MarkedText;
