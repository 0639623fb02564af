import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMemberships } from '../../src/hooks/useTeams.js';
import AppText from '../AppText.js';
import { listNames } from '../brief/briefWords.js';
import Icon from '../Icon.js';
import Row from '../Row.js';

const MOST_TEAMS_NAMED = 2;

/** Says who will read the check-in. */
const Audience = () => {
    const { t } = useTranslation();
    const memberships = useMemberships().data?.items ?? [];
    if (memberships.length === 0) return null;
    const teams = listNames(
        t,
        memberships.map(({ teamName }) => teamName),
        MOST_TEAMS_NAMED,
    );
    const count = new Set(memberships.map(({ coachId }) => coachId)).size;
    return (
        <Row gap={6} style={styles.line}>
            <Icon name="eye-outline" size={16} />
            <AppText variant="detail" style={styles.text}>
                {t('checkIn.audience', { teams, count })}
            </AppText>
        </Row>
    );
};

const styles = StyleSheet.create({ line: { justifyContent: 'center' }, text: { flexShrink: 1 } });

export default Audience;
