import { useTranslation } from 'react-i18next';
import AssignForm from '../../components/assign/AssignForm.js';
import EmptyState from '../../components/states/EmptyState.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import TeamGate from '../../components/states/TeamGate.js';
import NoAthletes from '../../components/teams/NoAthletes.js';
import { useFormTeam } from '../../src/hooks/useFormTeam.js';
import { useHeldSnapshot } from '../../src/hooks/useHeldSnapshot.js';
import { useRoster } from '../../src/hooks/useTeams.js';
import { useTemplates } from '../../src/hooks/useTemplates.js';
import { useToday } from '../../src/hooks/useToday.js';

const TeamDraft = ({ team, params: { templateId, date }, navigation }) => {
    const { t } = useTranslation();
    const today = useToday();
    const { templates } = useTemplates();
    const roster = useHeldSnapshot(useRoster(team.id));
    const members = roster.data?.items;

    if (templates.length === 0) {
        const action = {
            label: t('planner.templates.create'),
            onPress: () => navigation.replace('SessionBuilder', { date }),
        };
        return (
            <EmptyState
                icon="clipboard-text-outline"
                title={t('planner.templates.none')}
                hint={t('planner.templates.noneHint')}
                action={action}
            />
        );
    }
    if (!members) return <SnapshotGate snapshot={roster} />;
    if (members.length === 0)
        return <NoAthletes team={team} hint={t('planner.assign.noAthletes')} />;
    const start = {
        templateId: templateId ?? (templates.length === 1 ? templates[0].id : null),
        date: date ?? today,
    };
    return (
        <SnapshotGate snapshot={roster}>
            {() => (
                <AssignForm
                    team={team}
                    members={members}
                    templates={templates}
                    start={start}
                    today={today}
                />
            )}
        </SnapshotGate>
    );
};

/** Params: the `templateId` and `date` to start from. */
const AssignScreen = ({ navigation, route: { params = {} } }) => {
    // The draft stays with its team while the coach looks at another in a different tab.
    const { team } = useFormTeam();
    if (!team) return <TeamGate>{() => null}</TeamGate>;
    return (
        <RecordsGate collections={['templates']}>
            <TeamDraft key={team.id} team={team} params={params} navigation={navigation} />
        </RecordsGate>
    );
};

export default AssignScreen;
