import { addDays, daysBetween, startOfWeek } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import AppText from '../AppText.js';
import Column from '../Column.js';
import IconButton from '../IconButton.js';
import Row from '../Row.js';
import { weekRangeText } from './wording.js';

const WeekStepper = ({ monday, today, onChange, style }) => {
    const { t } = useTranslation();
    const thisMonday = startOfWeek(today);
    const ahead = daysBetween(thisMonday, monday) / 7;
    const count = Math.abs(ahead);
    const distant = ahead > 0 ? 'planner.week.ahead' : 'planner.week.ago';
    return (
        <Row gap={0} style={style}>
            <Column isFilling accessible role="heading" aria-live="polite">
                <AppText variant="stat">
                    {t(count > 1 ? distant : `planner.week.near.${ahead}`, { count })}
                </AppText>
                <AppText variant="detail">{weekRangeText(monday)}</AppText>
            </Column>
            {ahead !== 0 && (
                <IconButton
                    icon="calendar-today-outline"
                    tone="blue"
                    label={t('planner.week.toThisWeek')}
                    onPress={() => onChange(thisMonday)}
                />
            )}
            <IconButton
                icon="chevron-left"
                size={28}
                tone="blue"
                label={t('planner.week.earlier')}
                onPress={() => onChange(addDays(monday, -7))}
            />
            <IconButton
                icon="chevron-right"
                size={28}
                tone="blue"
                label={t('planner.week.later')}
                onPress={() => onChange(addDays(monday, 7))}
            />
        </Row>
    );
};

export default WeekStepper;
