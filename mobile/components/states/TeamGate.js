import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeams } from '../../src/hooks/useTeams.js';
import EmptyState from './EmptyState.js';
import SnapshotGate from './SnapshotGate.js';

/** Renders `children(team)` for the team chosen in the top bar, afresh for each team. */
const TeamGate = ({ children }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { snapshot, team } = useTeams();
    if (!snapshot.data) return <SnapshotGate snapshot={snapshot} />;
    if (team) return <Fragment key={team.id}>{children(team)}</Fragment>;
    const action = {
        label: t('common.noTeam.action'),
        onPress: () => navigation.navigate('CoachHomeTab'),
    };
    return (
        <EmptyState
            icon="account-group-outline"
            title={t('common.noTeam.title')}
            hint={t('common.noTeam.hint')}
            action={action}
        />
    );
};

export default TeamGate;
