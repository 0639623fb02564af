import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { GAP, GUTTER } from '../src/theme/index.js';
import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Row from './Row.js';

/** `badge` sits beside the title. A row that can be pressed ends in a chevron, or in `endIcon`. */
const ListRow = ({
    title,
    detail,
    leading,
    badge,
    trailing,
    onPress,
    endIcon = 'chevron-right',
    titleVariant = 'row',
    ...props
}) => {
    const content = (
        <Row gap={GAP} style={styles.row}>
            {leading}
            <Column isFilling gap={2}>
                <Row isWrapping style={styles.titleLine}>
                    <AppText variant={titleVariant} numberOfLines={2} style={styles.title}>
                        {title}
                    </AppText>
                    {badge}
                </Row>
                {detail ? <AppText variant="detail">{detail}</AppText> : null}
            </Column>
            {trailing}
            {onPress && endIcon && <Icon name={endIcon} tone="faint" />}
        </Row>
    );
    if (!onPress) return content;
    return (
        <TouchableRipple role="button" onPress={onPress} {...props}>
            {content}
        </TouchableRipple>
    );
};

const styles = StyleSheet.create({
    row: { minHeight: 52, paddingLeft: GUTTER, paddingRight: GAP, paddingVertical: 10 },
    titleLine: { rowGap: 2 },
    title: { flexShrink: 1 },
});

export default ListRow;
