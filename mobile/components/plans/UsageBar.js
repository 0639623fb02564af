import { useTranslation } from 'react-i18next';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Meter from '../Meter.js';
import Row from '../Row.js';

/** A `room` of null is unlimited. */
const UsageBar = ({ limit, used, room }) => {
    const { t } = useTranslation();
    const name = t(`plans.limits.${limit}`);
    const figures = t(room === null ? 'plans.usedFreely' : 'plans.usedOf', { used, room });
    const isOver = room !== null && used > room;
    return (
        <Column gap={4} accessible role="group" aria-label={`${name}: ${figures}`}>
            <Row isSpread>
                <AppText variant="detail">{name}</AppText>
                <AppText variant="detailStrong" tone={isOver ? 'caution' : 'ink'}>
                    {figures}
                </AppText>
            </Row>
            {room !== null && <Meter share={used / room} tone={isOver ? 'caution' : 'violet'} />}
        </Column>
    );
};

export default UsageBar;
