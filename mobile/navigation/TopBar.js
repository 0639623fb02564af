import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/AppText.js';
import IconButton from '../components/IconButton.js';
import { TOUCH_SIZE, useStyles } from '../src/theme/index.js';

const HEIGHT = 56;
const EDGE = 6;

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

/** `renderLeft`, `renderTitle` and `renderRight` are a screen's own parts, where it has any. */
const TopBar = ({ title, canGoBack, hasSettings, renderLeft, renderTitle, renderRight }) => {
    const styles = useStyles(stylesFor);
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.bar, { paddingTop: top, height: top + HEIGHT }]}>
            <View style={styles.side}>
                {renderLeft?.() ??
                    ((canGoBack || hasSettings) && <LeadingButton isRoot={!canGoBack} />)}
            </View>
            {renderTitle?.({ children: title }) ?? (
                <AppText variant="section" role="heading" numberOfLines={1} style={styles.title}>
                    {title}
                </AppText>
            )}
            <View style={[styles.side, styles.right]}>{renderRight?.()}</View>
        </View>
    );
};

const stylesFor = (palette) => ({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: EDGE,
        borderBottomWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    side: { flexGrow: 1, flexBasis: 0, minWidth: TOUCH_SIZE + EDGE, flexDirection: 'row' },
    right: { justifyContent: 'flex-end' },
    title: { flexShrink: 1 },
});

// A stack draws every screen's bar again at each move.
export default memo(TopBar);
