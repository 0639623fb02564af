import { profileSchema } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import ProfileFields from '../components/forms/ProfileFields.js';
import Page from '../components/Page.js';
import { useMe, usePrompts, useStores } from '../src/context/appContexts.js';
import { useAction } from '../src/hooks/useAction.js';
import { useLeaveGuard } from '../src/hooks/useLeaveGuard.js';
import { useSchemaForm } from '../src/hooks/useSchemaForm.js';

const schema = profileSchema.omit({ roles: true });

const EditProfileScreen = () => {
    const { t } = useTranslation();
    const { session } = useStores();
    const { notify } = usePrompts();
    const { displayName, sport, email, phone, authSubject } = useMe();
    const address = email ?? phone ?? t(`settings.platforms.${authSubject.split(':')[0]}`);
    const form = useSchemaForm(schema, { displayName, sport });
    const leave = useLeaveGuard(form.formState.isDirty);

    const handleSaved = () => {
        notify(t('settings.profile.saved'));
        leave();
    };
    const save = useAction(session.updateUser, { form, onDone: handleSaved });

    const footer = (
        <Button
            label={t('settings.profile.save')}
            isBusy={save.isBusy}
            onPress={form.handleSubmit((profile) => save.run(profile))}
        />
    );
    return (
        <Page footer={footer}>
            <ProfileFields control={form.control} />
            <AppText variant="detail">{t('settings.signsInWith', { address })}</AppText>
        </Page>
    );
};

export default EditProfileScreen;
