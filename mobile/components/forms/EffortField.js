import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useIsNarrow } from '../../src/hooks/useIsNarrow.js';
import { RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import Labelled from './Labelled.js';

/** RPE from 1 to 10, each with its word. */
const EffortField = ({ control, name, label }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const { field, fieldState } = useController({ control, name });
    // On a narrow phone two words would touch a tile's edges.
    const isNarrow = useIsNarrow();
    const words = t('terms.efforts', { returnObjects: true });

    return (
        <Labelled
            label={label}
            error={fieldState.error && { message: t('logSession.effortMissing') }}
        >
            <Row role="radiogroup" aria-label={label} align="stretch" gap={4} isWrapping>
                {words.map((word, index) => {
                    const rpe = index + 1;
                    const isChosen = field.value === rpe;
                    return (
                        <Tappable
                            key={rpe}
                            role="radio"
                            aria-checked={isChosen}
                            aria-label={t('logSession.effortChoice', { rpe, word })}
                            onPress={() => field.onChange(rpe)}
                            style={[styles.tile, isChosen && styles.chosen]}
                        >
                            <AppText variant="section" tone={isChosen ? 'violet' : 'ink'}>
                                {rpe}
                            </AppText>
                            <AppText
                                variant="caption"
                                tone={isChosen ? 'violet' : 'soft'}
                                isCentered
                                maxFontSizeMultiplier={1.2}
                                style={styles.word}
                            >
                                {isNarrow ? word.replace(' ', '\n') : word}
                            </AppText>
                        </Tappable>
                    );
                })}
            </Row>
        </Labelled>
    );
};

const stylesFor = (palette) => ({
    // Five to a row.
    tile: {
        flexBasis: '17%',
        flexGrow: 1,
        minHeight: 58,
        paddingVertical: 8,
        alignItems: 'center',
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: palette.track,
        backgroundColor: palette.card,
    },
    word: { letterSpacing: -0.3 },
    chosen: { borderColor: palette.violet, backgroundColor: tintOf(palette, 'violet') },
});

export default EffortField;
