import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRole } from '../../src/hooks/useRole.js';
import { useSyncSummary } from '../../src/hooks/useSyncSummary.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import DownloadRow from './DownloadRow.js';
import SettingsRow from './SettingsRow.js';

const DataSection = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [role] = useRole();
    const { icon, tone, label } = useSyncSummary();
    return (
        <>
            <SectionHeading variant="label" title={t('settings.data')} />
            <RowGroup>
                <SettingsRow
                    icon={icon}
                    tone={tone}
                    title={t('sync.title')}
                    detail={label}
                    onPress={() => navigation.navigate('Sync')}
                />
                {role === 'athlete' && (
                    <SettingsRow
                        icon="file-table-outline"
                        {...t('settings.import', { returnObjects: true })}
                        onPress={() => navigation.navigate('Import')}
                    />
                )}
                <DownloadRow />
            </RowGroup>
        </>
    );
};

export default DataSection;
