import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Disc from '../../components/Disc.js';
import LinkButton from '../../components/LinkButton.js';
import ListRow from '../../components/ListRow.js';
import Page from '../../components/Page.js';
import RowGroup from '../../components/RowGroup.js';
import EmptyState from '../../components/states/EmptyState.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import AvailabilityBadge from '../../components/teams/AvailabilityBadge.js';
import SharingFacts from '../../components/teams/SharingFacts.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useChangeMember } from '../../src/hooks/useTeamActions.js';
import { useMemberships } from '../../src/hooks/useTeams.js';
import { formatDate } from '../../src/i18n/format.js';

const MembershipRow = ({ membership, memberships, isStale }) => {
    const { t } = useTranslation();
    const { confirm, notify } = usePrompts();
    const { teamId, athleteId, coachId, teamName, coachName, joinedAt, availability } = membership;
    const facts = { team: teamName, coach: coachName, date: formatDate(joinedAt, 'withYear') };
    const leave = useChangeMember({ onDone: () => notify(t('teams.mine.left', facts)) });

    const handleLeave = async () => {
        const { last, notLast, ...question } = t('teams.mine.confirm', {
            returnObjects: true,
            ...facts,
        });
        const keepsCoach = memberships.some(
            (other) => other !== membership && other.coachId === coachId,
        );
        if (await confirm({ ...question, message: keepsCoach ? notLast : last })) {
            leave.run({ teamId, athleteId, status: 'removed' });
        }
    };

    const leaveButton = (
        <LinkButton
            tone="bad"
            label={t('teams.mine.leave')}
            aria-label={t('teams.mine.leaveTeam', facts)}
            disabled={leave.isBusy}
            onPress={handleLeave}
        />
    );
    return (
        <ListRow
            leading={<Disc name={teamName} />}
            title={teamName}
            badge={<AvailabilityBadge availability={availability} />}
            detail={`${t('teams.join.coach', facts)}\n${t('teams.mine.since', facts)}`}
            trailing={!isStale && leaveButton}
        />
    );
};

const MyTeamsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const snapshot = useMemberships();
    const handleJoin = () => navigation.navigate('JoinTeam');

    const renderTeams = ({ items }, { isStale }) =>
        items.length === 0 ? (
            <EmptyState
                icon="account-group-outline"
                {...t('teams.mine.empty', { returnObjects: true })}
                action={!isStale && { label: t('teams.join.title'), onPress: handleJoin }}
            />
        ) : (
            <Page isRefreshable>
                <RowGroup>
                    {items.map((one) => (
                        <MembershipRow
                            key={one.teamId}
                            membership={one}
                            memberships={items}
                            isStale={isStale}
                        />
                    ))}
                </RowGroup>
                {!isStale && (
                    <Button
                        variant="dashed"
                        icon="plus"
                        label={t('teams.mine.another')}
                        onPress={handleJoin}
                    />
                )}
                <SharingFacts />
            </Page>
        );

    return <SnapshotGate snapshot={snapshot}>{renderTeams}</SnapshotGate>;
};

export default MyTeamsScreen;
