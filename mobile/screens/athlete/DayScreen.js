import { FORECAST_DAYS } from '@plimsoll/core';
import DayAhead from '../../components/history/DayAhead.js';
import DayFigures from '../../components/history/DayFigures.js';
import DayRecords from '../../components/history/DayRecords.js';
import DayStepper from '../../components/history/DayStepper.js';
import Page from '../../components/Page.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import { OVERVIEW_COLLECTIONS, useOverview } from '../../src/hooks/useOverview.js';
import { useHistory } from '../../src/hooks/useRecords.js';
import { useToday } from '../../src/hooks/useToday.js';

/** Params: `date`. */
const DayScreen = ({ route }) => {
    const { date } = route.params;
    const today = useToday();
    const history = useHistory();
    const overview = useOverview(history, date, 1);
    return (
        <RecordsGate collections={OVERVIEW_COLLECTIONS}>
            <DayStepper date={date} today={today} daysAhead={FORECAST_DAYS} />
            <Page isRefreshable>
                {date > today ? (
                    <DayAhead history={history} date={date} today={today} />
                ) : (
                    <>
                        <DayFigures overview={overview} />
                        <DayRecords date={date} />
                    </>
                )}
            </Page>
        </RecordsGate>
    );
};

export default DayScreen;
