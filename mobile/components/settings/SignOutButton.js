import { useTranslation } from 'react-i18next';
import { usePrompts, useStores, useWorkspace } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { useUnsentCount } from '../../src/hooks/useUnsentCount.js';
import Button from '../Button.js';

const SignOutButton = () => {
    const { t } = useTranslation();
    const { session } = useStores();
    const { formDrafts } = useWorkspace();
    const { confirm, mayCloseForms } = usePrompts();
    const count = useUnsentCount();
    const signOut = useAction(async () => {
        if (!(await mayCloseForms())) return;
        const warning = {
            ...t('settings.unsent', { returnObjects: true }),
            title: t('settings.unsent.title', { count }),
        };
        if (count > 0 && !(await confirm(warning))) return;
        await formDrafts.dropAll();
        await session.signOut();
    });
    return (
        <Button
            variant="danger"
            icon="logout"
            label={t('settings.signOut')}
            onPress={signOut.run}
        />
    );
};

export default SignOutButton;
