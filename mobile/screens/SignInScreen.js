import { emailField, fieldsOf, phoneField } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import TextField from '../components/forms/TextField.js';
import Page from '../components/Page.js';
import { useSchemaForm } from '../src/hooks/useSchemaForm.js';
import { useCodeRequest } from '../src/hooks/useSignIn.js';

const CHANNELS = {
    email: { schema: fieldsOf({ email: emailField }), inputMode: 'email', autoComplete: 'email' },
    phone: { schema: fieldsOf({ phone: phoneField }), inputMode: 'tel', autoComplete: 'tel' },
};

const SignInScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { channel } = route.params;
    const { schema, ...keyboard } = CHANNELS[channel];
    const form = useSchemaForm(schema, { [channel]: '' });
    const { run, isBusy } = useCodeRequest({
        form,
        onDone: ({ requestId }, address) => navigation.navigate('Code', { requestId, address }),
    });
    const handleSend = form.handleSubmit((address) => run(address));

    return (
        <Page footer={<Button label={t('signIn.sendCode')} isBusy={isBusy} onPress={handleSend} />}>
            <AppText variant="title" role="heading">
                {t(`signIn.${channel}.heading`)}
            </AppText>
            <AppText tone="soft">{t('signIn.addressHint')}</AppText>
            <TextField
                control={form.control}
                name={channel}
                label={t(`signIn.${channel}.label`)}
                placeholder={t(`signIn.${channel}.example`)}
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                onSubmitEditing={handleSend}
                {...keyboard}
            />
        </Page>
    );
};

export default SignInScreen;
