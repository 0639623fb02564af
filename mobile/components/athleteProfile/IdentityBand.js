import { View } from 'react-native';
import { useRoster, useTeams } from '../../src/hooks/useTeams.js';
import { GUTTER, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Column from '../Column.js';
import Disc from '../Disc.js';
import AvailabilityBadge from '../teams/AvailabilityBadge.js';

const DISC_SIZE = 76;
const RING = 4;

const IdentityBand = ({ athlete: { id, displayName, sport } }) => {
    const styles = useStyles(stylesFor);
    const member = useRoster(useTeams().team?.id).data?.items.find((item) => item.id === id);
    return (
        <Column gap={2}>
            <View style={styles.band} />
            <View style={styles.ring}>
                <Disc name={displayName} size={DISC_SIZE} style={styles.disc} />
            </View>
            <AppText variant="stat" role="heading" isCentered>
                {displayName}
            </AppText>
            <AppText tone="soft" isCentered>
                {sport}
            </AppText>
            <Column align="center">
                <AvailabilityBadge availability={member?.availability} />
            </Column>
        </Column>
    );
};

const stylesFor = (palette) => ({
    band: {
        height: 60,
        marginTop: -GUTTER,
        marginHorizontal: -GUTTER,
        backgroundColor: tintOf(palette, 'violet'),
    },
    ring: {
        alignSelf: 'center',
        marginTop: -DISC_SIZE / 2 - RING,
        padding: RING,
        borderRadius: DISC_SIZE,
        backgroundColor: palette.page,
    },
    disc: { borderWidth: 2, borderColor: palette.violet },
});

export default IdentityBand;
