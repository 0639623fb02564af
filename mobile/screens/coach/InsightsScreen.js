import { ANALYTICS_RANGES, FEATURE_TIERS } from '@plimsoll/core';
import { useTranslation } from 'react-i18next';
import TeamTrend from '../../components/analytics/TeamTrend.js';
import Badge from '../../components/Badge.js';
import Disc from '../../components/Disc.js';
import ListRow from '../../components/ListRow.js';
import Page from '../../components/Page.js';
import RowGroup from '../../components/RowGroup.js';
import { useAnalytics } from '../../src/hooks/useInsights.js';
import { usePlan } from '../../src/hooks/usePlan.js';
import { useTeams } from '../../src/hooks/useTeams.js';

const TOOLS = [
    { screen: 'Analytics', icon: 'chart-timeline-variant', feature: 'analytics' },
    { screen: 'Export', icon: 'export-variant', feature: 'export' },
    { screen: 'Import', icon: 'file-table-outline' },
];

const InsightsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { plan, has } = usePlan();
    const { team } = useTeams();
    // Only a glimpse: the Analytics screen shows the same snapshot with its age or its failure.
    const { data: analytics, error } = useAnalytics(
        has('analytics') && team?.id,
        ANALYTICS_RANGES[0],
    );
    const renderTool = ({ screen, icon, feature }) => {
        const isLocked = Boolean(plan && feature) && !has(feature);
        return (
            <ListRow
                key={screen}
                leading={<Disc icon={icon} />}
                title={t(`analytics.tools.${screen}.title`)}
                detail={t(`analytics.tools.${screen}.detail`)}
                badge={isLocked && <Badge label={t(`terms.tiers.${FEATURE_TIERS[feature]}`)} />}
                endIcon={isLocked ? 'lock-outline' : undefined}
                onPress={() => navigation.navigate(screen)}
            />
        );
    };
    return (
        <Page isRefreshable>
            <RowGroup>{TOOLS.map(renderTool)}</RowGroup>
            {analytics?.athletes.length > 0 && !error && <TeamTrend trend={analytics.trend} />}
        </Page>
    );
};

export default InsightsScreen;
