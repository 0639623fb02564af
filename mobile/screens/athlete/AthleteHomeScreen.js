import { useDeferredValue, useMemo } from 'react';
import Greeting from '../../components/home/Greeting.js';
import NextAsk from '../../components/home/NextAsk.js';
import ReadinessCard from '../../components/home/ReadinessCard.js';
import WorkloadCard from '../../components/home/WorkloadCard.js';
import Page from '../../components/Page.js';
import TodaysTraining from '../../components/training/TodaysTraining.js';
import { useRecentHistory } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';

const Cards = ({ today }) => {
    const history = useRecentHistory(today);
    // After a save, readiness is drawn first and the rest a moment later.
    const deferred = useDeferredValue(history);
    const beneath = useMemo(
        () => (
            <>
                <NextAsk history={deferred} today={today} />
                <WorkloadCard history={deferred} today={today} />
                <TodaysTraining today={today} />
            </>
        ),
        [deferred, today],
    );
    return (
        <>
            <ReadinessCard history={history} today={today} />
            {beneath}
        </>
    );
};

const AthleteHomeScreen = () => {
    const today = useToday();
    return (
        <Page isRefreshable>
            <Greeting today={today} />
            <Cards today={today} />
        </Page>
    );
};

export default AthleteHomeScreen;
