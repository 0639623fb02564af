import { useTranslation } from 'react-i18next';
import { useAccountDownload } from '../../src/hooks/useAccountDownload.js';
import Spinner from '../states/Spinner.js';
import SettingsRow from './SettingsRow.js';

const DownloadRow = () => {
    const { t } = useTranslation();
    const { run, isBusy } = useAccountDownload();
    return (
        <SettingsRow
            icon="download-outline"
            title={t('settings.download.title')}
            detail={t('settings.download.detail')}
            aria-busy={isBusy}
            trailing={isBusy && <Spinner />}
            endIcon={null}
            onPress={run}
        />
    );
};

export default DownloadRow;
