import { View } from 'react-native';
import { SMALL_GAP } from '../src/theme/index.js';

const Row = ({ gap = SMALL_GAP, align = 'center', isSpread, isWrapping, style, ...props }) => (
    <View
        style={[
            { flexDirection: 'row', alignItems: align, gap },
            isSpread && { justifyContent: 'space-between' },
            isWrapping && { flexWrap: 'wrap' },
            style,
        ]}
        {...props}
    />
);

export default Row;
