import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../Page.js';
import EmptyState from '../states/EmptyState.js';
import InviteSheet from './InviteSheet.js';

/** A whole page for a team that nobody has joined. `hint` says what will show there. */
const NoAthletes = ({ team, hint }) => {
    const { t } = useTranslation();
    const [isInviting, setInviting] = useState(false);
    return (
        <Page isRefreshable>
            <EmptyState
                icon="account-plus-outline"
                title={t('teams.noAthletes')}
                hint={hint}
                action={{ label: t('teams.invite.action'), onPress: () => setInviting(true) }}
            />
            {isInviting && <InviteSheet team={team} onClose={() => setInviting(false)} />}
        </Page>
    );
};

export default NoAthletes;
