import { useTranslation } from 'react-i18next';
import { useMe } from '../../src/context/appContexts.js';
import { GUTTER, RADIUS, SMALL_GAP, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Meter from '../Meter.js';

/** Stands where the morning brief will, until the coach has an athlete. */
const WelcomeCard = ({ done, count }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const [name] = useMe().displayName.split(' ');
    return (
        <Column gap={SMALL_GAP} style={styles.card}>
            <AppText variant="label" tone="onBrand">
                {t('teams.firstSteps.progress', { done, count })}
            </AppText>
            <AppText variant="title" tone="onBrand" role="heading">
                {t('teams.firstSteps.welcome', { name })}
            </AppText>
            <Meter share={done / count} tone="onBrand" />
            <AppText tone="onBrand">{t('teams.firstSteps.promise')}</AppText>
        </Column>
    );
};

const stylesFor = (palette) => ({
    card: { padding: GUTTER, borderRadius: RADIUS.card, backgroundColor: palette.brand },
});

export default WelcomeCard;
