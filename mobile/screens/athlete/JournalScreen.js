import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import EntryCard from '../../components/journal/EntryCard.js';
import JournalFilters from '../../components/journal/JournalFilters.js';
import ListPage from '../../components/ListPage.js';
import SectionHeading from '../../components/SectionHeading.js';
import EmptyState from '../../components/states/EmptyState.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import { useJournalSearch } from '../../src/hooks/useJournalSearch.js';
import { formatDate } from '../../src/i18n/format.js';
import { JOURNAL } from '../../src/stores/journalDrafts.js';
import { GAP } from '../../src/theme/index.js';

const monthOf = (entry) => entry && !entry.isDraft && entry.date.slice(0, 7);

// Cards hold no state, so a search can fill the same ones again.
const placeOf = (_entry, index) => String(index);

const NothingFound = ({ search: { count, clear }, create }) => {
    const { t } = useTranslation();
    if (count === 0)
        return (
            <EmptyState
                icon="notebook-outline"
                {...t('journal.empty', { returnObjects: true })}
                action={create}
            />
        );

    const { action, ...words } = t('journal.noMatch', { returnObjects: true });
    return (
        <EmptyState
            icon="magnify"
            {...words}
            action={{ label: action, variant: 'outline', onPress: clear }}
        />
    );
};

const JournalScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const search = useJournalSearch();
    const { count, shown, showMore, terms } = search;
    const handleOpen = useCallback(
        (id) => navigation.navigate('JournalEditor', { id }),
        [navigation],
    );
    const handleCreate = () => {
        // A filter would hide the new entry, which would then look lost.
        search.clear();
        handleOpen();
    };
    const create = { icon: 'plus', label: t('journal.newEntry'), onPress: handleCreate };

    const renderEntry = ({ item, index }) => (
        <Column gap={GAP}>
            {!item.isDraft && monthOf(item) !== monthOf(shown[index - 1]) && (
                <SectionHeading title={formatDate(item.date, 'month')} />
            )}
            <EntryCard entry={item} terms={terms} onOpen={handleOpen} />
        </Column>
    );

    return (
        <RecordsGate collections={[JOURNAL]}>
            <ListPage
                header={count > 0 && <JournalFilters search={search} />}
                data={shown}
                keyExtractor={placeOf}
                onEndReached={showMore}
                onEndReachedThreshold={0.1}
                renderItem={renderEntry}
                // Each key pressed in the search box draws every mounted card again.
                initialNumToRender={5}
                windowSize={3}
                keyboardDismissMode="on-drag"
                empty={<NothingFound search={search} create={create} />}
                footer={count > 0 && <Button {...create} />}
            />
        </RecordsGate>
    );
};

export default JournalScreen;
