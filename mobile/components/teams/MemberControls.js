import { AVAILABILITIES } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useChangeMember } from '../../src/hooks/useTeamActions.js';
import { useRoster, useTeams } from '../../src/hooks/useTeams.js';
import { GAP } from '../../src/theme/index.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Choices from '../Choices.js';
import Column from '../Column.js';
import Labelled from '../forms/Labelled.js';
import SectionHeading from '../SectionHeading.js';
import SnapshotGate from '../states/SnapshotGate.js';

const Membership = ({ team, athleteId, displayName, isOnlyTeam }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { confirm, notify } = usePrompts();
    const roster = useRoster(team.id);
    const member = roster.data?.items.find(({ id }) => id === athleteId);
    const names = { name: displayName, team: team.name };
    const membership = { teamId: team.id, athleteId };

    const mark = useChangeMember();
    const remove = useChangeMember({
        onDone: () => {
            notify(t('roster.removed', names));
            // The profile is no longer the coach's to see.
            if (isOnlyTeam && navigation.isFocused()) navigation.goBack();
        },
    });
    const handleRemove = async () => {
        const isSure = await confirm({
            title: t('roster.remove.title', names),
            message: t(isOnlyTeam ? 'roster.remove.fromLast' : 'roster.remove.fromOne', names),
            action: t('common.remove'),
        });
        if (isSure) remove.run({ ...membership, status: 'removed' });
    };

    if (!roster.data) return <SnapshotGate snapshot={roster} />;
    if (!member || roster.error) return null;
    const label = t('roster.availability');
    return (
        <Column role="group" aria-label={t('roster.onTeam', names)} gap={GAP}>
            <SectionHeading title={t('roster.onTeam', names)} />
            <Card>
                <Labelled
                    label={label}
                    hint={t(`roster.meaning.${member.readOnly ? 'readOnly' : member.availability}`)}
                >
                    <Choices
                        label={label}
                        options={AVAILABILITIES.map((value) => ({
                            value,
                            label: t(`terms.availability.${value}`),
                            disabled: mark.isBusy,
                        }))}
                        value={member.availability}
                        onChange={(availability) => mark.run({ ...membership, availability })}
                    />
                </Labelled>
            </Card>
            <Button
                variant="danger"
                icon="account-remove-outline"
                label={t('roster.remove.action')}
                isBusy={remove.isBusy}
                onPress={handleRemove}
            />
        </Column>
    );
};

/** Availability and removal, for each of the coach's teams that the athlete is on. Hidden offline. */
const MemberControls = ({ athleteId, displayName }) => {
    const teams = useTeams().teams.filter(({ athleteIds }) => athleteIds.includes(athleteId));
    return teams.map((team) => (
        <Membership
            key={team.id}
            team={team}
            athleteId={athleteId}
            displayName={displayName}
            isOnlyTeam={teams.length === 1}
        />
    ));
};

export default MemberControls;
