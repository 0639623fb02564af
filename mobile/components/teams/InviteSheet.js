import { useTranslation } from 'react-i18next';
import Sheet from '../Sheet.js';
import InvitePanel from './InvitePanel.js';

const InviteSheet = ({ team, onClose }) => {
    const { t } = useTranslation();
    return (
        <Sheet title={t('teams.invite.title', { team: team.name })} onClose={onClose}>
            <InvitePanel team={team} />
        </Sheet>
    );
};

export default InviteSheet;
