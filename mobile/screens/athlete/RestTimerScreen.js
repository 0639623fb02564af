import { useRef } from 'react';
import Page from '../../components/Page.js';
import AwayCueAdvice from '../../components/restTimer/AwayCueAdvice.js';
import CountdownCard from '../../components/restTimer/CountdownCard.js';
import PresetList from '../../components/restTimer/PresetList.js';
import { useRestTimer } from '../../src/hooks/useRestTimer.js';

const RestTimerScreen = () => {
    const { start } = useRestTimer();
    const scroller = useRef(null);
    const handleStart = (preset) => {
        start(preset);
        scroller.current.scrollTo({ y: 0 });
    };
    return (
        <Page ref={scroller}>
            <CountdownCard />
            <AwayCueAdvice />
            <PresetList onStart={handleStart} />
        </Page>
    );
};

export default RestTimerScreen;
