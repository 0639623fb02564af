import { StyleSheet } from 'react-native';
import RowGroup from './RowGroup.js';

const BLOCK_SIZE = 10;

/** Cuts one card's rows into a ListPage's items, so that only those near the screen are mounted. */
export const inBlocks = (rows, name) =>
    Array.from({ length: Math.ceil(rows.length / BLOCK_SIZE) }, (_, index) => ({
        key: `${name} ${index}`,
        rows: rows.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
        joinsPrevious: index > 0,
        joinsNext: (index + 1) * BLOCK_SIZE < rows.length,
    }));

/** One of `inBlocks`, each row drawn by `children(row)`. With its neighbours it looks like one card. */
const RowBlock = ({ block: { rows, joinsPrevious, joinsNext }, children }) => (
    <RowGroup style={[joinsPrevious && styles.openTop, joinsNext && styles.openBottom]}>
        {rows.map(children)}
    </RowGroup>
);

const styles = StyleSheet.create({
    openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
    openBottom: {
        borderBottomWidth: StyleSheet.hairlineWidth,
        borderBottomLeftRadius: 0,
        borderBottomRightRadius: 0,
    },
});

export default RowBlock;
