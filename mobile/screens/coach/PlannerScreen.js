import { useState } from 'react';
import TemplateList from '../../components/planner/TemplateList.js';
import WeekPlan from '../../components/planner/WeekPlan.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import ViewSwitch from '../../components/ViewSwitch.js';

const VIEWS = ['week', 'templates'];

const PlannerScreen = () => {
    const [view, setView] = useState('week');
    return (
        <>
            <ViewSwitch views={VIEWS} value={view} onChange={setView} />
            {view === 'week' ? (
                <TeamGate>{(team) => <WeekPlan teamId={team.id} />}</TeamGate>
            ) : (
                <RecordsGate collections={['templates']}>
                    <TemplateList />
                </RecordsGate>
            )}
        </>
    );
};

export default PlannerScreen;
