import { profileSchema, ROLES } from '@plimsoll/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import Disc from '../components/Disc.js';
import Labelled from '../components/forms/Labelled.js';
import ProfileFields from '../components/forms/ProfileFields.js';
import Page from '../components/Page.js';
import Row from '../components/Row.js';
import Tappable from '../components/Tappable.js';
import { useStores } from '../src/context/appContexts.js';
import { useAction } from '../src/hooks/useAction.js';
import { useSchemaForm } from '../src/hooks/useSchemaForm.js';
import { GAP, RADIUS, tintOf, useStyles } from '../src/theme/index.js';

const ROLE_ICONS = { athlete: 'run', coach: 'whistle-outline' };

const RoleCards = ({ control }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const { field, fieldState } = useController({ control, name: 'roles' });
    const label = t('signIn.onboarding.role');
    return (
        <Labelled label={label} error={fieldState.error} hint={t('signIn.onboarding.roleHint')}>
            <Row role="radiogroup" aria-label={label} align="stretch" gap={GAP}>
                {ROLES.map((role) => (
                    <Tappable
                        key={role}
                        role="radio"
                        aria-label={t(`terms.roles.${role}`)}
                        aria-checked={field.value.includes(role)}
                        onPress={() => field.onChange([role])}
                        style={[styles.role, field.value.includes(role) && styles.chosen]}
                    >
                        <Disc icon={ROLE_ICONS[role]} size={48} />
                        <AppText variant="row">{t(`terms.roles.${role}`)}</AppText>
                        <AppText variant="detail" isCentered>
                            {t(`signIn.onboarding.${role}`)}
                        </AppText>
                    </Tappable>
                ))}
            </Row>
        </Labelled>
    );
};

const OnboardingScreen = () => {
    const { t } = useTranslation();
    const { session } = useStores();
    const form = useSchemaForm(profileSchema, { roles: [], displayName: '', sport: '' });
    const save = useAction(session.updateUser, { form });
    const signOut = useAction(session.signOut);

    const footer = (
        <>
            <Button
                label={t('signIn.onboarding.submit')}
                isBusy={save.isBusy}
                onPress={form.handleSubmit((profile) => save.run(profile))}
            />
            <Button
                label={t('signIn.onboarding.otherAccount')}
                variant="quiet"
                onPress={signOut.run}
            />
        </>
    );

    return (
        <Page footer={footer}>
            <AppText variant="title" role="heading">
                {t('signIn.onboarding.heading')}
            </AppText>
            <RoleCards control={form.control} />
            <ProfileFields control={form.control} />
        </Page>
    );
};

const stylesFor = (palette) => ({
    role: {
        flex: 1,
        alignItems: 'center',
        gap: 4,
        padding: GAP,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.violet, backgroundColor: tintOf(palette, 'violet') },
});

export default OnboardingScreen;
