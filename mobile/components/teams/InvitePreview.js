import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { usePrompts } from '../../src/context/appContexts.js';
import { useJoinTeam } from '../../src/hooks/useTeamActions.js';
import { failureText } from '../../src/i18n/format.js';
import { SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import Page from '../Page.js';
import SharingFacts from './SharingFacts.js';
import TeamHeading from './TeamHeading.js';

/** Where the athlete consents: the team, its coach, and what joining shares. */
const InvitePreview = ({ invite: { code, teamName, coachName }, onJoined, onOtherCode }) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const [refusal, setRefusal] = useState();
    const names = { team: teamName, coach: coachName };

    const join = useJoinTeam({
        onDone: (answer) => {
            setRefusal(answer.refusal);
            if (answer.refusal)
                return AccessibilityInfo.announceForAccessibility(failureText(answer.refusal));
            notify(t('teams.join.joined', names));
            return onJoined();
        },
    });

    const footer = (
        <>
            {refusal && (
                <Card stripe="bad" role="alert" style={styles.refusal}>
                    <AppText variant="strong" tone="bad">
                        {failureText(refusal)}
                    </AppText>
                    <AppText variant="detail">
                        {t(`teams.join.advice.${refusal.code}`, names)}
                    </AppText>
                </Card>
            )}
            <Button
                label={t('teams.join.confirm')}
                isBusy={join.isBusy}
                onPress={() => join.run(code)}
            />
            <Button variant="quiet" label={t('teams.join.otherCode')} onPress={onOtherCode} />
        </>
    );
    return (
        <Page footer={footer}>
            <TeamHeading name={teamName} detail={t('teams.join.coach', names)} />
            <SharingFacts />
        </Page>
    );
};

const styles = StyleSheet.create({ refusal: { gap: 0, paddingVertical: SMALL_GAP } });

export default InvitePreview;
