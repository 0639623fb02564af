import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePrompts } from '../../src/context/appContexts.js';
import { joinDetails } from '../../src/i18n/format.js';
import { GAP, ZONE_TONES } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import IconButton from '../IconButton.js';
import { effortText } from '../planner/wording.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import AvailabilityBadge from '../teams/AvailabilityBadge.js';
import ReadOnlyBadge from '../teams/ReadOnlyBadge.js';
import ImpactLine from './ImpactLine.js';
import ImpactRemedies from './ImpactRemedies.js';

const RecipientRow = ({ recipient, onChange, onAdjust }) => {
    const { t } = useTranslation();
    const { offerUpgrade } = usePrompts();
    const { displayName: name, readOnly, isChosen, own, impact, isOverloaded } = recipient;
    const handleToggle = () =>
        readOnly ? offerUpgrade({ limit: 'athletes' }) : onChange({ isChosen: !isChosen });

    return (
        <Card
            isFlush
            role="group"
            aria-label={name}
            stripe={isOverloaded && ZONE_TONES[impact.projectedZone]}
        >
            <Row gap={0} align="flex-start">
                <Tappable
                    role="checkbox"
                    aria-checked={isChosen}
                    onPress={handleToggle}
                    style={styles.choice}
                >
                    <Icon
                        name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                        tone={isChosen ? 'violet' : 'faint'}
                    />
                    <Column isFilling gap={4}>
                        <Row isWrapping style={styles.titleLine}>
                            <AppText
                                variant="row"
                                tone={isChosen ? 'ink' : 'faint'}
                                style={styles.name}
                            >
                                {name}
                            </AppText>
                            <AvailabilityBadge availability={recipient.availability} />
                            {readOnly && <ReadOnlyBadge />}
                        </Row>
                        {impact && <ImpactLine impact={impact} isChosen={isChosen} />}
                        {isChosen && own && (
                            <AppText variant="detailStrong" tone="violet" numberOfLines={2}>
                                {joinDetails(effortText(own), own.note)}
                            </AppText>
                        )}
                    </Column>
                </Tappable>
                {!readOnly && (
                    <IconButton
                        icon="tune-variant"
                        size={20}
                        tone="soft"
                        label={t('planner.assign.adjust', { name })}
                        onPress={onAdjust}
                        style={styles.adjust}
                    />
                )}
            </Row>
            {isOverloaded && <ImpactRemedies recipient={recipient} onChange={onChange} />}
        </Card>
    );
};

const styles = StyleSheet.create({
    choice: { flex: 1, flexDirection: 'row', gap: GAP, paddingLeft: 14, paddingVertical: 15 },
    titleLine: { rowGap: 2 },
    name: { flexShrink: 1 },
    adjust: { margin: 4 },
});

export default RecipientRow;
