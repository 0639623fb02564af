import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import Row from '../Row.js';

const TeamHeading = ({ name, detail }) => (
    <Row gap={GAP}>
        <Disc name={name} size={56} />
        <Column isFilling>
            <AppText variant="stat" role="heading">
                {name}
            </AppText>
            <AppText tone="soft">{detail}</AppText>
        </Column>
    </Row>
);

export default TeamHeading;
