import { previewOfEntry } from '@plimsoll/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Column from '../Column.js';
import DateTile from '../DateTile.js';
import PendingBadge from '../PendingBadge.js';
import { formatTags } from './formatTags.js';
import MarkedText from './MarkedText.js';

const EntryCard = ({ entry, terms, onOpen }) => {
    const { t } = useTranslation();
    const { id, isDraft, pending } = entry;
    const { title, excerpt } = previewOfEntry(entry, terms);
    const tags = formatTags(...entry.tags);

    return (
        <Card
            stripe={isDraft ? 'caution' : undefined}
            onPress={() => onOpen(id)}
            style={styles.card}
        >
            <DateTile date={entry.date} above="dayName" />
            <Column isFilling gap={4}>
                <MarkedText runs={title} variant="row" numberOfLines={2} />
                <MarkedText
                    runs={excerpt}
                    tone={title.length > 0 ? 'soft' : 'ink'}
                    numberOfLines={3}
                />
                {tags !== '' && (
                    <AppText variant="detailStrong" tone="blue" numberOfLines={2}>
                        {tags}
                    </AppText>
                )}
                {(isDraft || pending) && (
                    <Column align="flex-start">
                        {isDraft && <Badge label={t('journal.draft')} tone="caution" />}
                        <PendingBadge record={entry} />
                    </Column>
                )}
            </Column>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
});

export default memo(EntryCard);
