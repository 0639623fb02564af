import { inviteSchema } from '@plimsoll/core';
import { useState } from 'react';
import { useSchemaForm } from '../../src/hooks/useSchemaForm.js';
import InviteCodeForm from './InviteCodeForm.js';
import InvitePreview from './InvitePreview.js';

/** The code, then the team to confirm. `otherAction` is a second Button's props, such as to skip. */
const JoinTeamForm = ({ onJoined, otherAction }) => {
    const form = useSchemaForm(inviteSchema, { code: '' });
    const [invite, setInvite] = useState(null);
    return invite ? (
        <InvitePreview invite={invite} onJoined={onJoined} onOtherCode={() => setInvite(null)} />
    ) : (
        <InviteCodeForm form={form} onFound={setInvite} otherAction={otherAction} />
    );
};

export default JoinTeamForm;
