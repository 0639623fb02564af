import { profileSchema } from '@plimsoll/core';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import ProfileFields from '../components/forms/ProfileFields.js';
import RoleCards from '../components/forms/RoleCards.js';
import IconButton from '../components/IconButton.js';
import Page from '../components/Page.js';
import JoinTeamForm from '../components/teams/JoinTeamForm.js';
import { useMe, useStores } from '../src/context/appContexts.js';
import { useAction } from '../src/hooks/useAction.js';
import { useSchemaForm } from '../src/hooks/useSchemaForm.js';

const OnboardingScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { session } = useStores();
    const { displayName, sport } = useMe();
    const form = useSchemaForm(profileSchema, { roles: [], displayName, sport });
    const [isJoining, setJoining] = useState(false);
    const signOut = useAction(session.signOut);

    // Having a role ends onboarding, so an athlete's is saved only after the team step.
    const finish = useAction(() => session.updateUser({ roles: form.getValues('roles') }));
    const save = useAction(
        async ({ roles, ...profile }) => {
            const isAthlete = roles.includes('athlete');
            await session.updateUser(isAthlete ? profile : { ...profile, roles });
            setJoining(isAthlete);
        },
        { form },
    );

    useLayoutEffect(() => {
        const back = (
            <IconButton
                icon="chevron-left"
                size={30}
                label={t('common.back')}
                onPress={() => setJoining(false)}
            />
        );
        navigation.setOptions({ headerLeft: () => isJoining && back });
    }, [navigation, isJoining, t]);

    useEffect(() => {
        if (!isJoining) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            setJoining(false);
            return true;
        });
        return () => subscription.remove();
    }, [isJoining]);

    if (isJoining) {
        const skip = { label: t('teams.join.skip'), isBusy: finish.isBusy, onPress: finish.run };
        return <JoinTeamForm onJoined={finish.run} otherAction={skip} />;
    }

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

export default OnboardingScreen;
