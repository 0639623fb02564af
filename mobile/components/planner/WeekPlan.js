import { startOfWeek } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlannedWeek } from '../../src/hooks/usePlannedWeek.js';
import { useTeams } from '../../src/hooks/useTeams.js';
import { useToday } from '../../src/hooks/useToday.js';
import { GAP, GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import ListPage from '../ListPage.js';
import EmptyState from '../states/EmptyState.js';
import SnapshotGate from '../states/SnapshotGate.js';
import PlannedDay from './PlannedDay.js';
import WeekActions from './WeekActions.js';
import WeekLoadCard from './WeekLoadCard.js';
import WeekStepper from './WeekStepper.js';

const WeekPlan = ({ teamId }) => {
    const { t } = useTranslation();
    const today = useToday();
    const thisMonday = startOfWeek(today);
    const [chosenMonday, setMonday] = useState(null);
    const monday = chosenMonday ?? thisMonday;
    const { snapshot, days } = usePlannedWeek(teamId, monday);
    const otherTeams = useTeams().teams.filter(({ id }) => id !== teamId);

    const renderWeek = ({ items }, { isStale }) => {
        const canAssign = !isStale && monday >= thisMonday;
        return (
            <ListPage
                key={monday}
                header={items.length > 0 && <WeekLoadCard days={days} today={today} />}
                data={items.length > 0 ? days : []}
                keyExtractor={({ date }) => date}
                renderItem={({ item }) => (
                    <PlannedDay
                        day={item}
                        today={today}
                        teamId={teamId}
                        otherTeams={otherTeams}
                        canAssign={canAssign}
                    />
                )}
                empty={
                    <EmptyState
                        icon="calendar-blank-outline"
                        title={t('planner.week.empty')}
                        hint={canAssign && t('planner.week.emptyHint')}
                    />
                }
                footer={canAssign && <WeekActions teamId={teamId} monday={monday} today={today} />}
            />
        );
    };

    return (
        <>
            <WeekStepper
                monday={monday}
                today={today}
                onChange={setMonday}
                style={styles.stepper}
            />
            <SnapshotGate snapshot={snapshot}>{renderWeek}</SnapshotGate>
        </>
    );
};

const styles = StyleSheet.create({
    stepper: { paddingLeft: GUTTER, paddingRight: 6, paddingTop: GAP, paddingBottom: SMALL_GAP },
});

export default WeekPlan;
