import { NOTIFICATION_KINDS } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useStores } from '../../src/context/appContexts.js';
import { useReportFailure } from '../../src/hooks/useAction.js';
import { takeTurns } from '../../src/stores/takeTurns.js';
import ReminderSettings from '../reminders/ReminderSettings.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import SwitchRow from '../SwitchRow.js';
import PermissionCard from './PermissionCard.js';

// Both roles' notifications arrive whichever is showing. A kind that they share comes last.
const kindsFor = ({ roles, email }) =>
    roles
        .flatMap((role) => NOTIFICATION_KINDS[role])
        .filter((kind, at, kinds) => kinds.lastIndexOf(kind) === at && (email || kind !== 'email'));

/** A switch moves at once, and moves back if the server doesn't hear of it. */
const useToggles = (saved) => {
    const { session } = useStores();
    const reportFailure = useReportFailure();
    const [inTurn] = useState(takeTurns);
    const [unsent, setUnsent] = useState([]);
    const toggle = async (notifications) => {
        setUnsent((changes) => [...changes, notifications]);
        await inTurn(() => session.updateUser({ notifications })).catch(reportFailure);
        setUnsent((changes) => changes.slice(1));
    };
    return [Object.assign({}, saved, ...unsent), toggle];
};

const NotificationSection = () => {
    const { t } = useTranslation();
    const user = useMe();
    const [toggles, toggle] = useToggles(user.notifications);
    return (
        <>
            <SectionHeading variant="label" title={t('settings.notifications.heading')} />
            <PermissionCard />
            {user.roles.includes('athlete') && <ReminderSettings />}
            <RowGroup>
                {kindsFor(user).map((kind) => (
                    <SwitchRow
                        key={kind}
                        {...t(`settings.notifications.kinds.${kind}`, { returnObjects: true })}
                        isOn={toggles[kind]}
                        onChange={(isOn) => toggle({ [kind]: isOn })}
                    />
                ))}
            </RowGroup>
        </>
    );
};

export default NotificationSection;
