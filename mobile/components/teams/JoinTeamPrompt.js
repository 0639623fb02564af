import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMemberships } from '../../src/hooks/useTeams.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';

/** For an athlete's Home, while they are known to be on no team and can reach the server. */
const JoinTeamPrompt = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data, error } = useMemberships();
    if (error || data?.items.length !== 0) return null;
    return (
        <Card isFlush>
            <ListRow
                leading={<Disc icon="account-group-outline" />}
                title={t('teams.join.title')}
                detail={t('teams.join.prompt')}
                onPress={() => navigation.navigate('JoinTeam')}
            />
        </Card>
    );
};

export default JoinTeamPrompt;
