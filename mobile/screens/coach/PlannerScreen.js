import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Choices from '../../components/Choices.js';
import TemplateList from '../../components/planner/TemplateList.js';
import WeekPlan from '../../components/planner/WeekPlan.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import { GUTTER } from '../../src/theme/index.js';

const VIEWS = ['week', 'templates'];

const PlannerScreen = () => {
    const { t } = useTranslation();
    const [view, setView] = useState('week');
    const options = VIEWS.map((value) => ({ value, label: t(`planner.views.${value}`) }));
    return (
        <>
            <View style={styles.views}>
                <Choices
                    label={t('planner.views.label')}
                    options={options}
                    value={view}
                    onChange={setView}
                />
            </View>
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

const styles = StyleSheet.create({ views: { paddingHorizontal: GUTTER, paddingTop: GUTTER } });

export default PlannerScreen;
