import { ROLES } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe, usePrompts, useStores } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useRole } from '../../src/hooks/useRole.js';
import { useRefreshAll } from '../../src/hooks/useSync.js';
import { ROLE_ICONS } from '../forms/RoleCards.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import SettingsChoice from './SettingsChoice.js';
import SettingsRow from './SettingsRow.js';

const ROLE_LINKS = {
    athlete: { name: 'teams', route: 'MyTeams', icon: 'account-group-outline' },
    coach: { name: 'plans', route: 'Plans', icon: 'star-outline' },
};

const AddRoleRow = ({ role, onAdded }) => {
    const { t } = useTranslation();
    const { session } = useStores();
    const { confirm } = usePrompts();
    const refreshAll = useRefreshAll();
    const { row, ...question } = t(`settings.role.add.${role}`, { returnObjects: true });
    const add = useAction(async () => {
        if (!(await confirm({ ...question, tone: 'violet' }))) return;
        await session.updateUser({ roles: ROLES });
        refreshAll();
        await onAdded(role);
    });
    return (
        <SettingsRow
            icon={ROLE_ICONS[role]}
            title={row}
            detail={t(`signIn.onboarding.${role}`)}
            onPress={add.run}
        />
    );
};

const AccountSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { roles } = useMe();
    const [role, chooseRole] = useRole();
    const missingRole = ROLES.find((one) => !roles.includes(one));
    const { name, route, icon } = ROLE_LINKS[role];
    const { mayCloseForms } = usePrompts();
    const handleSwitch = async (chosen) => {
        if (chosen !== role && (await mayCloseForms())) await chooseRole(chosen);
    };
    return (
        <>
            {!missingRole && (
                <SettingsChoice
                    heading={t('settings.role.heading')}
                    icons={ROLE_ICONS}
                    labelOf={(one) => t(`terms.roles.${one}`)}
                    value={role}
                    onChange={handleSwitch}
                />
            )}
            <SectionHeading variant="label" title={t('settings.account')} />
            <RowGroup>
                <SettingsRow
                    icon={icon}
                    {...t(`settings.${name}`, { returnObjects: true })}
                    onPress={() => navigation.navigate(route)}
                />
                {missingRole && <AddRoleRow role={missingRole} onAdded={handleSwitch} />}
            </RowGroup>
        </>
    );
};

export default AccountSection;
