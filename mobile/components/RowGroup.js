import { Children, Fragment } from 'react';
import { Divider } from 'react-native-paper';
import Card from './Card.js';

/** A few rows in one card, with lines between. A long list belongs in a ListPage. */
const RowGroup = ({ children, ...props }) => (
    <Card isFlush {...props}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
);

export default RowGroup;
