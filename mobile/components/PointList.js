import AppText from './AppText.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Row from './Row.js';

const PointList = ({ points, icon, tone }) =>
    points.map((point) => (
        <Row key={point} align="flex-start" gap={10}>
            <Icon name={icon} tone={tone} size={20} />
            <Column isFilling>
                <AppText>{point}</AppText>
            </Column>
        </Row>
    ));

export default PointList;
