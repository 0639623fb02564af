import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import Page from '../../components/Page.js';
import RowGroup from '../../components/RowGroup.js';
import SettingsRow from '../../components/settings/SettingsRow.js';
import EmptyState from '../../components/states/EmptyState.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import InvitePanel from '../../components/teams/InvitePanel.js';
import TeamHeading from '../../components/teams/TeamHeading.js';
import TeamNameSheet from '../../components/teams/TeamNameSheet.js';
import { usePrompts } from '../../src/context/appContexts.js';
import { useDeleteTeam } from '../../src/hooks/useTeamActions.js';
import { useTeams } from '../../src/hooks/useTeams.js';
import { GAP } from '../../src/theme/index.js';

const TeamPage = ({ team, isStale, onChoose }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm, notify } = usePrompts();
    const [isRenaming, setRenaming] = useState(false);
    const names = { team: team.name };
    const canChange = !isStale && !team.readOnly;

    const erase = useDeleteTeam({
        onDone: () => {
            notify(t('teams.deleted', names));
            if (navigation.isFocused()) navigation.goBack();
        },
    });
    const handleDelete = async () => {
        if (await confirm(t('teams.delete', { returnObjects: true, ...names }))) erase.run(team.id);
    };
    const handleSquad = () => {
        onChoose(team.id);
        navigation.navigate('SquadTab', { screen: 'Squad', pop: true });
    };

    return (
        <Page isRefreshable>
            <TeamHeading
                name={team.name}
                detail={t('terms.athleteCount', { count: team.athleteCount })}
            />
            {team.readOnly ? (
                <InvitePanel team={team} />
            ) : (
                <Card style={styles.invite}>
                    <InvitePanel team={team} />
                </Card>
            )}
            <RowGroup>
                <SettingsRow
                    icon="account-group-outline"
                    title={t('teams.squad')}
                    onPress={handleSquad}
                />
                {canChange && (
                    <SettingsRow
                        icon="file-table-outline"
                        title={t('teams.import')}
                        onPress={() => navigation.navigate('Import', { teamId: team.id })}
                    />
                )}
                {canChange && (
                    <SettingsRow
                        icon="pencil-outline"
                        title={t('teams.rename')}
                        onPress={() => setRenaming(true)}
                    />
                )}
            </RowGroup>
            {!isStale && (
                <Button
                    variant="danger"
                    label={t('teams.delete.action')}
                    isBusy={erase.isBusy}
                    onPress={handleDelete}
                />
            )}
            {isRenaming && <TeamNameSheet team={team} onClose={() => setRenaming(false)} />}
        </Page>
    );
};

const TeamScreen = ({ route }) => {
    const { t } = useTranslation();
    const { snapshot, teams, chooseTeam } = useTeams();
    const team = teams.find(({ id }) => id === route.params.teamId);
    return (
        <SnapshotGate snapshot={snapshot}>
            {(_data, { isStale }) =>
                team ? (
                    <TeamPage team={team} isStale={isStale} onChoose={chooseTeam} />
                ) : (
                    <EmptyState
                        icon="account-group-outline"
                        {...t('teams.gone', { returnObjects: true })}
                    />
                )
            }
        </SnapshotGate>
    );
};

const styles = StyleSheet.create({ invite: { gap: GAP } });

export default TeamScreen;
