import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFindInvite } from '../../src/hooks/useTeamActions.js';
import { FONTS } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import TextField from '../forms/TextField.js';
import Page from '../Page.js';

// A chat app copies the whole invitation, which ends in the code.
const WHOLE_INVITATION = /^.{20,}\s(\w{4}-\w{4})\s*$/;

const InviteCodeForm = ({ form, onFound, otherAction }) => {
    const { t } = useTranslation();
    const find = useFindInvite({ form, onDone: (invite) => onFound(invite) });
    const handleFind = form.handleSubmit(({ code }) => find.run(code));
    const handleType = (text) => {
        form.clearErrors('code');
        form.setValue('code', text.replace(WHOLE_INVITATION, '$1'));
    };

    const footer = (
        <>
            <Button label={t('teams.join.find')} isBusy={find.isBusy} onPress={handleFind} />
            {otherAction && <Button variant="quiet" {...otherAction} />}
        </>
    );
    return (
        <Page footer={footer}>
            <AppText variant="title" role="heading">
                {t('teams.join.heading')}
            </AppText>
            <AppText tone="soft">{t('teams.join.hint')}</AppText>
            <TextField
                control={form.control}
                name="code"
                label={t('teams.invite.code')}
                placeholder={t('teams.join.example')}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="go"
                onChangeText={handleType}
                onSubmitEditing={handleFind}
                style={styles.code}
            />
        </Page>
    );
};

const styles = StyleSheet.create({
    code: {
        minHeight: 60,
        fontFamily: FONTS.bold,
        fontSize: 22,
        letterSpacing: 2,
        textAlign: 'center',
    },
});

export default InviteCodeForm;
