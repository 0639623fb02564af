import { View } from 'react-native';

/** `isFilling` takes the room that is left in a Row, and lets long text wrap there. */
const Column = ({ gap = 0, align, isFilling, style, ...props }) => (
    <View style={[{ gap, alignItems: align }, isFilling && { flex: 1 }, style]} {...props} />
);

export default Column;
