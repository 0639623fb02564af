import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../src/context/appContexts.js';
import { joinDetails } from '../../src/i18n/format.js';
import { GUTTER, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Disc from '../Disc.js';
import LinkButton from '../LinkButton.js';

const DISC_SIZE = 72;

const IdentityCard = () => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles(stylesFor);
    const { displayName, sport, email, phone } = useMe();
    return (
        <Card isFlush>
            <View style={styles.band} />
            <View style={styles.ring}>
                <Disc name={displayName} size={DISC_SIZE} />
            </View>
            <View style={styles.words}>
                <AppText variant="stat" role="heading" isCentered>
                    {displayName}
                </AppText>
                <AppText variant="detail" isCentered>
                    {joinDetails(sport, email ?? phone)}
                </AppText>
                <LinkButton
                    label={t('settings.profile.title')}
                    onPress={() => navigation.navigate('EditProfile')}
                    style={styles.edit}
                />
            </View>
        </Card>
    );
};

const stylesFor = (palette) => ({
    band: { height: 56, backgroundColor: tintOf(palette, 'violet') },
    ring: {
        alignSelf: 'center',
        marginTop: -DISC_SIZE / 2 - 4,
        padding: 4,
        borderRadius: DISC_SIZE,
        backgroundColor: palette.card,
    },
    words: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 2 },
    edit: { alignSelf: 'center', marginVertical: 0 },
});

export default IdentityCard;
