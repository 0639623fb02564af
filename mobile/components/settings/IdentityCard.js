import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../src/context/appContexts.js';
import { joinDetails } from '../../src/i18n/format.js';
import Identity from '../Identity.js';
import LinkButton from '../LinkButton.js';

const IdentityCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { displayName, sport, email, phone } = useMe();
    return (
        <Identity name={displayName} detail={joinDetails(sport, email ?? phone)}>
            <LinkButton
                label={t('settings.profile.title')}
                onPress={() => navigation.navigate('EditProfile')}
            />
        </Identity>
    );
};

export default IdentityCard;
