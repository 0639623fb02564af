import Greeting from '../../components/home/Greeting.js';
import NextAsk from '../../components/home/NextAsk.js';
import ReadinessCard from '../../components/home/ReadinessCard.js';
import WorkloadCard from '../../components/home/WorkloadCard.js';
import Page from '../../components/Page.js';
import TodaysTraining from '../../components/training/TodaysTraining.js';
import { useHistory } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';

const AthleteHomeScreen = () => {
    const today = useToday();
    const history = useHistory();
    return (
        <Page isRefreshable>
            <Greeting today={today} />
            <ReadinessCard history={history} today={today} />
            <NextAsk history={history} today={today} />
            <WorkloadCard history={history} today={today} />
            <TodaysTraining today={today} />
        </Page>
    );
};

export default AthleteHomeScreen;
