import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../components/IconButton.js';
import { TYPE } from '../src/theme/index.js';

const LeadingButton = ({ isRoot }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return isRoot ? (
        <IconButton
            icon="account-circle-outline"
            size={28}
            label={t('common.settings')}
            onPress={() => navigation.navigate('Settings')}
        />
    ) : (
        <IconButton
            icon="chevron-left"
            size={30}
            label={t('common.back')}
            onPress={navigation.goBack}
        />
    );
};

/** Options for every stack. With `hasSettings`, a stack's first screen leads to Settings. */
export const topBarOptions = ({ hasSettings }) => ({
    headerMode: 'screen',
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: TYPE.section.fontSize, fontFamily: TYPE.section.fontFamily },
    headerLeftContainerStyle: { paddingLeft: 6 },
    headerRightContainerStyle: { paddingRight: 6 },
    headerLeft: ({ canGoBack }) =>
        (canGoBack || hasSettings) && <LeadingButton isRoot={!canGoBack} />,
    cardStyle: { flex: 1 },
});
