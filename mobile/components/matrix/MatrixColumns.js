import { StyleSheet } from 'react-native';
import Column from '../Column.js';
import Row from '../Row.js';

/** Seven columns can't grow, so their text grows only this far with the system's text size. */
export const LARGEST_CELL_SCALE = 1.2;

/** The grid that the dates and every athlete share: `leading`, then one child for each day. */
const MatrixColumns = ({ leading, children, ...daysProps }) => (
    <Row gap={4}>
        <Column isFilling>{leading}</Column>
        <Row gap={2} style={styles.days} {...daysProps}>
            {children}
        </Row>
    </Row>
);

const styles = StyleSheet.create({ days: { width: '65%' } });

export default MatrixColumns;
