import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { usePlan } from '../../src/hooks/usePlan.js';
import { joinDetails } from '../../src/i18n/format.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import ReadOnlyBadge from './ReadOnlyBadge.js';

const TeamList = ({ teams, isStale, onCreate }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { offerUpgrade } = usePrompts();
    const { isAtLimit } = usePlan();

    const locked = {
        icon: 'lock-outline',
        tone: 'soft',
        accessibilityHint: t('teams.needsUpgrade'),
        onPress: () => offerUpgrade({ limit: 'teams' }),
    };
    const create = {
        label: t('teams.new'),
        ...(isAtLimit('teams') ? locked : { onPress: onCreate }),
    };
    // An old answer's "today" may be another day.
    const detailOf = ({ athleteCount, sessionsToday }) =>
        joinDetails(
            t('terms.athleteCount', { count: athleteCount }),
            !isStale && athleteCount > 0 && t('teams.sessionsToday', { count: sessionsToday }),
        );

    return (
        <>
            <SectionHeading title={t('teams.title')} action={!isStale && create} />
            <RowGroup>
                {teams.map((team) => (
                    <ListRow
                        key={team.id}
                        title={team.name}
                        badge={team.readOnly && <ReadOnlyBadge />}
                        detail={detailOf(team)}
                        onPress={() => navigation.navigate('Team', { teamId: team.id })}
                    />
                ))}
            </RowGroup>
        </>
    );
};

export default TeamList;
