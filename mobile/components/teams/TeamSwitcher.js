import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSyncSummary } from '../../src/hooks/useSyncSummary.js';
import { useTeams } from '../../src/hooks/useTeams.js';
import { SMALL_GAP, TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Tappable from '../Tappable.js';
import TeamSheet from './TeamSheet.js';

// The title is centred, and must clear the bell, and the sync state when that shows.
const widthOfButtons = (isSynced) => 2 * ((isSynced ? 1 : 2) * TOUCH_SIZE + SMALL_GAP);

/** The title of a coach's tabs: the team that they show, and a way to another if there is one. */
const TeamSwitcher = ({ fallback }) => {
    const { t } = useTranslation();
    const { teams, team, chooseTeam } = useTeams();
    const [isOpen, setOpen] = useState(false);
    const isSynced = useSyncSummary().state === 'synced';
    const room = { maxWidth: useWindowDimensions().width - widthOfButtons(isSynced) };

    if (teams.length < 2) {
        return (
            <AppText variant="section" role="heading" numberOfLines={1} style={room}>
                {team?.name ?? fallback}
            </AppText>
        );
    }
    return (
        <>
            <Tappable
                aria-label={t('teams.switchFrom', { team: team.name })}
                onPress={() => setOpen(true)}
                style={[styles.title, room]}
            >
                <AppText variant="section" numberOfLines={1} style={styles.name}>
                    {team.name}
                </AppText>
                <Icon name="chevron-down" size={20} tone="ink" />
            </Tappable>
            {isOpen && (
                <TeamSheet
                    teams={teams}
                    team={team}
                    onChoose={chooseTeam}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    title: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
    name: { flexShrink: 1 },
});

export default TeamSwitcher;
