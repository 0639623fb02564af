import { useTranslation } from 'react-i18next';
import { useAction } from '../../src/hooks/useAction.js';
import { useRefreshAll } from '../../src/hooks/useSync.js';
import { failureText } from '../../src/i18n/format.js';
import EmptyState from './EmptyState.js';

/** What stands in for content that neither the server nor the cache can give. */
const LoadFailure = ({ error }) => {
    const { t } = useTranslation();
    const { run, isBusy } = useAction(useRefreshAll());
    const wording =
        error && error.code !== 'unreachable'
            ? {
                  icon: 'alert-circle-outline',
                  title: t('common.cannotLoad'),
                  hint: failureText(error),
              }
            : {
                  icon: 'cloud-off-outline',
                  title: t('common.needsConnection'),
                  hint: t('common.needsConnectionHint'),
              };
    return (
        <EmptyState
            {...wording}
            tone="caution"
            action={{ label: t('common.retry'), variant: 'outline', onPress: run, isBusy }}
        />
    );
};

export default LoadFailure;
