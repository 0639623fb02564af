export const FEATURE_ICONS = {
    attention: 'account-voice',
    matrix: 'view-grid-outline',
    impact: 'scale-balance',
    alerts: 'bell-ring-outline',
    competitions: 'trophy-outline',
    export: 'export-variant',
    analytics: 'chart-timeline-variant',
};
