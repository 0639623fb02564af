import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useRemind } from '../../src/hooks/useBrief.js';
import { GUTTER, RADIUS, TOUCH_SIZE, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';

/** For the violet card. `owing` are the athletes who owe a check-in or a log. */
const RemindButton = ({ teamId, owing }) => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const styles = useStyles(stylesFor);
    const { run, isBusy } = useRemind(teamId, {
        onDone: ({ reminded }) => notify(t('brief.reminding', { count: reminded })),
    });

    if (owing.every(({ reminded }) => reminded)) {
        return (
            <Row gap={4} style={styles.done}>
                <Icon name="check" size={16} tone="onBrand" />
                <AppText variant="detailStrong" tone="onBrand">
                    {t('brief.reminded')}
                </AppText>
            </Row>
        );
    }
    return (
        <Tappable disabled={isBusy} onPress={() => run()} style={styles.pill}>
            <AppText variant="strong" tone="brand">
                {t('brief.remind')}
            </AppText>
        </Tappable>
    );
};

const stylesFor = (palette) => ({
    done: { minHeight: TOUCH_SIZE },
    pill: {
        minHeight: TOUCH_SIZE,
        paddingHorizontal: GUTTER,
        justifyContent: 'center',
        borderRadius: RADIUS.chip,
        backgroundColor: palette.onBrand,
    },
});

export default RemindButton;
