import { memo, useContext, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { JournalSearchContext } from '../../src/context/appContexts.js';
import { useJournalSearch } from '../../src/hooks/useJournalSearch.js';
import { formatDate } from '../../src/i18n/format.js';
import { GAP, SMALL_GAP } from '../../src/theme/index.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ListPage from '../ListPage.js';
import EntryCard from './EntryCard.js';
import JournalFilters from './JournalFilters.js';
import NoEntries from './NoEntries.js';

/** The most cards that fit between the search box and a keyboard. */
const IN_VIEW = 3;

const monthOf = (entry) => entry && !entry.isDraft && entry.date.slice(0, 7);

// Cards hold no state, so a search can fill the same ones again.
const placeOf = (_entry, index) => String(index);

const Match = ({ matches: { found, terms }, index, onOpen }) => {
    const entry = found[index];
    return (
        <>
            {!entry.isDraft && monthOf(entry) !== monthOf(found[index - 1]) && (
                <AppText variant="section" role="heading" style={styles.month}>
                    {formatDate(entry.date, 'month')}
                </AppText>
            )}
            <EntryCard entry={entry} terms={terms} onOpen={onOpen} />
        </>
    );
};

const LatestMatch = (props) => (
    <Match matches={useContext(JournalSearchContext).matches} {...props} />
);

const Matches = memo(({ matches, count, onClear, onOpen }) => {
    const { t } = useTranslation();
    const handleCreate = () => {
        // A filter would hide the new entry, which would then look lost.
        onClear();
        onOpen();
    };
    const create = { icon: 'plus', label: t('journal.newEntry'), onPress: handleCreate };
    const renderMatch = ({ index }) =>
        index < IN_VIEW ? (
            <LatestMatch index={index} onOpen={onOpen} />
        ) : (
            <Match matches={matches} index={index} onOpen={onOpen} />
        );

    return (
        <ListPage
            header={count > 0 && <JournalFilters />}
            data={matches.found}
            keyExtractor={placeOf}
            renderItem={renderMatch}
            initialNumToRender={IN_VIEW + 1}
            // Each key pressed in the search box draws every mounted card again.
            windowSize={3}
            keyboardDismissMode="on-drag"
            empty={<NoEntries isFiltered={count > 0} create={create} onClear={onClear} />}
            footer={count > 0 && <Button {...create} />}
        />
    );
});

/** A key redraws only the box, the count and the cards in view. The list around them follows. */
const EntryList = ({ onOpen }) => {
    const search = useJournalSearch();
    const { matches, count, clear } = search;
    const earlier = useDeferredValue(matches);
    const isEndInView = Math.min(earlier.found.length, matches.found.length) <= IN_VIEW;
    return (
        <JournalSearchContext value={search}>
            <Matches
                matches={isEndInView ? matches : earlier}
                count={count}
                onClear={clear}
                onOpen={onOpen}
            />
        </JournalSearchContext>
    );
};

const styles = StyleSheet.create({ month: { marginTop: SMALL_GAP, marginBottom: GAP } });

export default EntryList;
