import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Choices from '../../components/Choices.js';
import TeamMatrix from '../../components/matrix/TeamMatrix.js';
import PaidGate from '../../components/plans/PaidGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import RosterList from '../../components/teams/RosterList.js';
import { useReportFailure } from '../../src/hooks/useAction.js';
import { useLocalValue } from '../../src/hooks/useSavedValue.js';
import { GAP, GUTTER } from '../../src/theme/index.js';

const VIEWS = ['roster', 'matrix'];

const Squad = ({ team }) => {
    const { t } = useTranslation();
    const [view, chooseView] = useLocalValue('squadView', VIEWS[0]);
    const reportFailure = useReportFailure();
    return (
        <>
            <View style={styles.views}>
                <Choices
                    label={t('matrix.views.label')}
                    options={VIEWS.map((value) => ({ value, label: t(`matrix.views.${value}`) }))}
                    value={view}
                    onChange={(chosen) => chooseView(chosen).catch(reportFailure)}
                />
            </View>
            {view === 'roster' ? (
                <RosterList team={team} />
            ) : (
                <PaidGate feature="matrix">
                    <TeamMatrix team={team} />
                </PaidGate>
            )}
        </>
    );
};

const SquadScreen = () => <TeamGate>{(team) => <Squad team={team} />}</TeamGate>;

const styles = StyleSheet.create({
    views: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 6 },
});

export default SquadScreen;
