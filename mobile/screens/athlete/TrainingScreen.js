import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Page from '../../components/Page.js';
import Row from '../../components/Row.js';
import SectionHeading from '../../components/SectionHeading.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import DaySessions from '../../components/training/DaySessions.js';
import MonthCard from '../../components/training/MonthCard.js';
import SessionCheckIns from '../../components/training/SessionCheckIns.js';
import { useRecords } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';
import { formatDay } from '../../src/i18n/format.js';

/** Params: the chosen `date`. Today is left unset, so that the choice moves on at midnight. */
const TrainingScreen = ({ route, navigation }) => {
    const { t } = useTranslation();
    const today = useToday();
    const date = route.params?.date ?? today;
    const hasCome = date <= today;
    const isRestDay = useRecords('rest-days').some((restDay) => restDay.date === date);
    const whyEmpty = isRestDay ? 'restDay' : 'nothingLogged';

    const handleChoose = (day) => navigation.setParams({ date: day === today ? undefined : day });
    const backToToday = { label: t('training.backToToday'), onPress: () => handleChoose(today) };

    const buttons = (
        <Row align="stretch">
            <Button
                isFilling
                variant="outline"
                icon="timer-outline"
                label={t('restTimer.title')}
                onPress={() => navigation.navigate('RestTimer')}
            />
            <Button
                isFilling
                variant="outline"
                disabled={!hasCome}
                label={t('logSession.log')}
                onPress={() => navigation.navigate('LogSession', { values: { date } })}
            />
        </Row>
    );

    return (
        <RecordsGate collections={['logs', 'check-ins', 'assignments']}>
            <Page isRefreshable footer={buttons}>
                <MonthCard date={date} today={today} onChoose={handleChoose} />
                <SectionHeading
                    title={formatDay(date, today)}
                    action={date !== today && backToToday}
                />
                <DaySessions
                    date={date}
                    today={today}
                    emptyText={t(`training.${hasCome ? whyEmpty : 'nothingPlanned'}`)}
                />
                {hasCome && <SessionCheckIns date={date} />}
            </Page>
        </RecordsGate>
    );
};

export default TrainingScreen;
