import { previewOfEntry, timeOnDevice } from '@plimsoll/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate, joinDetails } from '../../src/i18n/format.js';
import { GAP, RADIUS, tintOf, useStyles } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Badge from '../Badge.js';
import Card from '../Card.js';
import Column from '../Column.js';
import PendingBadge from '../PendingBadge.js';
import Tappable from '../Tappable.js';
import { formatTags } from './formatTags.js';
import MarkedText, { textOfRuns } from './MarkedText.js';

const EntryCard = ({ entry, terms, onOpen }) => {
    const { t } = useTranslation();
    const styles = useStyles(stylesFor);
    const { id, isDraft, pending } = entry;
    const noon = timeOnDevice(entry.date, '12:00');
    const { title, excerpt } = previewOfEntry(entry, terms);
    const tags = formatTags(...entry.tags);
    const spoken = joinDetails(
        formatDate(noon, 'full'),
        textOfRuns(title),
        textOfRuns(excerpt),
        tags,
        isDraft && t('journal.draft'),
        pending && t('common.pending'),
    );

    return (
        <Tappable aria-label={spoken} onPress={() => onOpen(id)}>
            <Card stripe={isDraft ? 'caution' : undefined} style={styles.card}>
                <View style={styles.date}>
                    <AppText variant="label" tone="violet">
                        {formatDate(noon, 'dayName')}
                    </AppText>
                    <AppText variant="stat" tone="violet">
                        {formatDate(noon, 'dayNumber')}
                    </AppText>
                </View>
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
        </Tappable>
    );
};

const stylesFor = (palette) => ({
    card: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
    date: {
        minWidth: 48,
        alignItems: 'center',
        paddingTop: 7,
        paddingBottom: 3,
        borderRadius: RADIUS.control,
        backgroundColor: tintOf(palette, 'violet'),
    },
});

export default memo(EntryCard);
