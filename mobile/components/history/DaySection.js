import { Children } from 'react';
import AppText from '../AppText.js';
import Card from '../Card.js';
import SectionHeading from '../SectionHeading.js';

/** A heading over a day's cards of one kind, or over the `note` that says it has none. */
const DaySection = ({ note, children, ...heading }) => (
    <>
        <SectionHeading {...heading} />
        {children}
        {Children.count(children) === 0 && (
            <Card>
                <AppText tone="soft">{note}</AppText>
            </Card>
        )}
    </>
);

export default DaySection;
