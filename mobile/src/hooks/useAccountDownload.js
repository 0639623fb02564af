import { useTranslation } from 'react-i18next';
import { locateAccountData } from '../api/account.js';
import { usePrompts } from '../context/appContexts.js';
import { useDownload } from './useDownload.js';
import { useToday } from './useToday.js';
import { useUnsentCount } from './useUnsentCount.js';

export const useAccountDownload = () => {
    const { t } = useTranslation();
    const { notify } = usePrompts();
    const count = useUnsentCount();
    const name = `plimsoll-data-${useToday()}.json`;
    return useDownload(
        (api) => ({ ...locateAccountData(api), name, mimeType: 'application/json' }),
        { onDone: () => count > 0 && notify(t('settings.download.lacks', { count }), 'caution') },
    );
};
