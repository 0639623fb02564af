import { GAP, RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';

const ReplyBubble = ({ from, text }) => (
    <Column accessible gap={2} style={useStyles(stylesFor).bubble}>
        <AppText variant="detailStrong" tone="violet">
            {from}
        </AppText>
        <AppText>{text}</AppText>
    </Column>
);

const stylesFor = (palette) => ({
    bubble: {
        padding: GAP,
        borderRadius: RADIUS.control,
        borderTopLeftRadius: 4,
        backgroundColor: tintOf(palette, 'violet', 0.09),
    },
});

export default ReplyBubble;
