import { ROLES } from '@plimsoll/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GAP, RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Disc from '../Disc.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import Labelled from './Labelled.js';

export const ROLE_ICONS = { athlete: 'run', coach: 'whistle-outline' };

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

const stylesFor = (palette) => ({
    role: {
        flex: 1,
        alignItems: 'center',
        gap: 4,
        padding: GAP,
        borderRadius: RADIUS.card,
        borderWidth: 1,
        borderColor: palette.track,
        backgroundColor: palette.card,
    },
    chosen: { borderColor: palette.violet, backgroundColor: tintOf(palette, 'violet') },
});

export default RoleCards;
