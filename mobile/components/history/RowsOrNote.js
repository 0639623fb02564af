import { Children } from 'react';
import AppText from '../AppText.js';
import Card from '../Card.js';
import RowGroup from '../RowGroup.js';

/** A section's rows, or the `note` that says why it has none. */
const RowsOrNote = ({ note, children }) =>
    Children.count(children) > 0 ? (
        <RowGroup>{children}</RowGroup>
    ) : (
        <Card>
            <AppText tone="soft">{note}</AppText>
        </Card>
    );

export default RowsOrNote;
