import { signInSchema } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import CodeBoxes from '../components/forms/CodeBoxes.js';
import Page from '../components/Page.js';
import { usePrompts, useStores } from '../src/context/appContexts.js';
import { useAction } from '../src/hooks/useAction.js';
import { useSchemaForm } from '../src/hooks/useSchemaForm.js';
import { useCodeRequest } from '../src/hooks/useSignIn.js';

const CodeScreen = ({ route }) => {
    const { t } = useTranslation();
    const { requestId, address } = route.params;
    const { session } = useStores();
    const { notify } = usePrompts();
    const form = useSchemaForm(signInSchema, { requestId, code: '' });
    const signIn = useAction(session.signIn, { form });
    const resend = useCodeRequest({
        onDone: (request) => {
            form.reset({ ...request, code: '' });
            notify(t('signIn.code.resent'));
        },
    });
    const handleSubmit = form.handleSubmit((proof) => signIn.run(proof));

    const footer = (
        <>
            <Button label={t('signIn.code.submit')} isBusy={signIn.isBusy} onPress={handleSubmit} />
            <Button
                label={t('signIn.code.resend')}
                variant="quiet"
                isBusy={resend.isBusy}
                onPress={() => resend.run(address)}
            />
        </>
    );

    return (
        <Page footer={footer}>
            <AppText variant="title" role="heading">
                {t('signIn.code.heading')}
            </AppText>
            <AppText tone="soft">
                {t('signIn.code.hint', { address: address.email ?? address.phone })}
            </AppText>
            <CodeBoxes
                control={form.control}
                name="code"
                label={t('signIn.code.label')}
                onComplete={handleSubmit}
            />
        </Page>
    );
};

export default CodeScreen;
