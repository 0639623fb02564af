import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../src/context/appContexts.js';
import { useClockReading } from '../../src/hooks/useToday.js';
import { formatDate } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import Column from '../Column.js';

const partOfDay = (now) => {
    const hour = moment(now).hour();
    if (hour < 12) return 'morning';
    return hour < 18 ? 'afternoon' : 'evening';
};

const Greeting = ({ today }) => {
    const { t } = useTranslation();
    const [name] = useMe().displayName.split(' ');
    return (
        <Column gap={2}>
            <AppText variant="label">{formatDate(today, 'long')}</AppText>
            <AppText variant="title" role="heading" numberOfLines={2}>
                {t(`home.greeting.${useClockReading(partOfDay)}`, { name })}
            </AppText>
        </Column>
    );
};

export default Greeting;
