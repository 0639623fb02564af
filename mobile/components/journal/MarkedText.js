import { Fragment } from 'react';
import { Text } from 'react-native';
import { tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';

/** Text with what a search found highlighted. `runs` are those of core's `previewOfEntry`. */
const MarkedText = ({ runs, ...props }) => {
    const styles = useStyles(stylesFor);
    if (runs.length === 0) return null;
    return (
        <AppText {...props}>
            {runs.map(({ text, isMatch }, index) => (
                <Fragment key={index}>
                    {index > 0 && ' '}
                    {isMatch ? <Text style={styles.match}>{text}</Text> : text}
                </Fragment>
            ))}
        </AppText>
    );
};

const stylesFor = (palette) => ({
    match: { color: palette.ink, backgroundColor: tintOf(palette, 'caution', 0.3) },
});

export default MarkedText;
