import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAlerts } from '../../src/hooks/useAlerts.js';
import IconButton from '../IconButton.js';

/** Counts the alerts that the coach hasn't acknowledged. */
const AlertsBell = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useAlerts().openAlerts.length;
    return (
        <IconButton
            icon="bell-outline"
            size={26}
            count={count}
            label={t('alerts.bell', { count })}
            onPress={() => navigation.navigate('Alerts')}
        />
    );
};

export default AlertsBell;
