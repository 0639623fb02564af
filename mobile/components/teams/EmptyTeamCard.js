import { useTranslation } from 'react-i18next';
import AppText from '../AppText.js';
import Card from '../Card.js';
import InvitePanel from './InvitePanel.js';

/** Stands where the morning brief will, for a further team that nobody has joined yet. */
const EmptyTeamCard = ({ team }) => {
    const { t } = useTranslation();
    return (
        <Card>
            <AppText variant="section" role="heading">
                {t('teams.invite.title', { team: team.name })}
            </AppText>
            <InvitePanel team={team} />
        </Card>
    );
};

export default EmptyTeamCard;
