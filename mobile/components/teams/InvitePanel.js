import { formatInviteCode } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrompts, useServices } from '../../src/context/appContexts.js';
import { useAction } from '../../src/hooks/useAction.js';
import { usePlan } from '../../src/hooks/usePlan.js';
import { useReplaceInviteCode } from '../../src/hooks/useTeamActions.js';
import { GUTTER, RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Callout from '../Callout.js';
import Column from '../Column.js';

/** A team's invite code, with the ways to share and to replace it. */
const InvitePanel = ({ team }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const { sharing } = useServices();
    const { confirm, notify, offerUpgrade } = usePrompts();
    const { snapshot, isAtLimit } = usePlan();
    const code = formatInviteCode(team.inviteCode);
    const share = useAction(() =>
        sharing.shareText(t('teams.invite.message', { team: team.name, code })),
    );
    const replace = useReplaceInviteCode({ onDone: () => notify(t('teams.invite.replaced')) });

    const handleReplace = async () => {
        if (await confirm(t('teams.invite.confirm', { returnObjects: true }))) replace.run(team.id);
    };
    const noRoom = (limit) => (
        <Callout
            icon="lock-outline"
            tone="caution"
            text={t(`teams.invite.noRoom.${limit}`)}
            action={{ label: t('common.upgrade'), onPress: () => offerUpgrade({ limit }) }}
        />
    );

    if (team.readOnly) return noRoom('teams');
    return (
        <>
            {isAtLimit('athletes') && noRoom('athletes')}
            <Column align="center" gap={4} style={styles.plate}>
                <AppText variant="label" tone="soft">
                    {t('teams.invite.code')}
                </AppText>
                <AppText
                    variant="figure"
                    tone="violet"
                    selectable
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    aria-label={[...team.inviteCode].join(' ')}
                    style={styles.code}
                >
                    {code}
                </AppText>
            </Column>
            <AppText variant="detail" isCentered>
                {t('teams.invite.hint')}
            </AppText>
            <Column>
                <Button
                    icon="share-variant-outline"
                    label={t('teams.invite.share')}
                    onPress={share.run}
                />
                {!snapshot.error && (
                    <Button
                        variant="quiet"
                        icon="refresh"
                        label={t('teams.invite.replace')}
                        isBusy={replace.isBusy}
                        onPress={handleReplace}
                    />
                )}
            </Column>
        </>
    );
};

const stylesFor = (palette) => ({
    plate: {
        paddingVertical: GUTTER,
        borderRadius: RADIUS.control,
        backgroundColor: tintOf(palette, 'violet'),
    },
    code: { letterSpacing: 1 },
});

export default InvitePanel;
