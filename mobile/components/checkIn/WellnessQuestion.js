import { RANGES } from '@plimsoll/core';
import { memo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Row from '../Row.js';
import Tappable from '../Tappable.js';
import AnswerSlider, { THUMB_SIZE } from './AnswerSlider.js';
import QuestionCard from './QuestionCard.js';

const ITEM_ICONS = {
    sleep: 'weather-night',
    energy: 'lightning-bolt-outline',
    soreness: 'arm-flex-outline',
    mood: 'emoticon-happy-outline',
};

const WellnessQuestion = ({ control, item }) => {
    const { t } = useTranslation();
    const { value, onChange } = useController({ control, name: item }).field;
    const title = t(`terms.items.${item}`);

    return (
        <QuestionCard icon={ITEM_ICONS[item]} title={title} answer={value}>
            <View style={styles.overWords}>
                <AnswerSlider
                    range={RANGES.wellnessItem}
                    step={1}
                    value={value}
                    onChange={onChange}
                    style={styles.slider}
                />
            </View>
            <Row role="radiogroup" aria-label={title} gap={0} style={styles.words}>
                {t(`terms.answers.${item}`, { returnObjects: true }).map((word, index) => {
                    const isChosen = value === index + 1;
                    return (
                        <Tappable
                            key={word}
                            role="radio"
                            aria-checked={isChosen}
                            aria-label={`${title}: ${word}`}
                            onPress={() => onChange(index + 1)}
                            style={styles.word}
                        >
                            <AppText
                                variant={isChosen ? 'detailStrong' : 'detail'}
                                tone={isChosen ? 'violet' : 'faint'}
                                isCentered
                                maxFontSizeMultiplier={1.2}
                            >
                                {word}
                            </AppText>
                        </Tappable>
                    );
                })}
            </Row>
        </QuestionCard>
    );
};

const styles = StyleSheet.create({
    // The thumb stops over the middle of each of the five words.
    overWords: { paddingHorizontal: '10%', zIndex: 1 },
    slider: { marginHorizontal: -THUMB_SIZE / 2 },
    words: { marginTop: -8 },
    word: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});

export default memo(WellnessQuestion);
