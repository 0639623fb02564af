import { FEATURE_TIERS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import { FEATURE_ICONS } from './featureIcons.js';
import { tierName } from './planWording.js';

/** What stands in for a paid part of a page. */
const FeatureTeaser = ({ feature }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    return (
        <Card isFlush>
            <ListRow
                leading={<Disc icon={FEATURE_ICONS[feature]} />}
                title={t(`plans.features.${feature}.name`)}
                badge={<Badge label={tierName(FEATURE_TIERS[feature])} />}
                detail={t(`plans.features.${feature}.pitch`)}
                endIcon="lock-outline"
                onPress={() => offerUpgrade({ feature })}
            />
        </Card>
    );
};

export default FeatureTeaser;
