import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { GUTTER, SMALL_GAP } from '../../src/theme/index.js';
import Chip from '../Chip.js';
import { formatTags } from './formatTags.js';

const ALL = { key: '' };

const TagFilter = ({ tags, chosenKey = ALL.key, onChoose }) => {
    const { t } = useTranslation();
    return (
        <FlatList
            horizontal
            role="radiogroup"
            aria-label={t('journal.tagFilter')}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.strip}
            contentContainerStyle={styles.chips}
            data={[ALL, ...tags]}
            keyExtractor={({ key }) => `#${key}`}
            renderItem={({ item: { key, name } }) => (
                <Chip
                    role="radio"
                    label={name ? formatTags(name) : t('journal.allTags')}
                    isChosen={key === chosenKey}
                    onPress={() => onChoose(key === chosenKey ? ALL.key : key)}
                />
            )}
        />
    );
};

// It scrolls from edge to edge, under the page's gutters.
const styles = StyleSheet.create({
    strip: { marginHorizontal: -GUTTER },
    chips: { paddingHorizontal: GUTTER, gap: SMALL_GAP },
});

export default memo(TagFilter);
