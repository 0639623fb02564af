import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../src/theme/index.js';

const TONES = { logged: 'violet', planned: 'blue', skipped: 'faint' };

export const MARK_KINDS = Object.keys(TONES);

/** A dot, a ring or a dash, so that the kinds differ without their colours. */
const DayMark = ({ kind, tone = TONES[kind] }) => {
    const color = usePalette()[tone];
    const paint = kind === 'planned' ? { borderColor: color } : { backgroundColor: color };
    return <View style={[styles.mark, styles[kind], paint]} />;
};

const styles = StyleSheet.create({
    mark: { width: 8, height: 8, borderRadius: 4 },
    planned: { borderWidth: 2 },
    skipped: { height: 2 },
});

export default DayMark;
