import { eventMatches } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import SearchBox from '../../components/forms/SearchBox.js';
import ListPage from '../../components/ListPage.js';
import OwnEntries from '../../components/results/OwnEntries.js';
import RecordCard from '../../components/results/RecordCard.js';
import SectionHeading from '../../components/SectionHeading.js';
import EmptyState from '../../components/states/EmptyState.js';
import NoMatch from '../../components/states/NoMatch.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import { useResultGroups } from '../../src/hooks/useResults.js';
import { useToday } from '../../src/hooks/useToday.js';

const SEARCH_FROM = 6;

const ResultsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const today = useToday();
    const groups = useResultGroups();
    const [search, setSearch] = useState('');
    const hasResults = groups.length > 0;
    const add = {
        label: t('results.add'),
        icon: 'plus',
        onPress: () => {
            // A search could hide the new result.
            setSearch('');
            navigation.navigate('ResultEditor');
        },
    };

    return (
        <RecordsGate collections={['results']}>
            <ListPage
                header={
                    <>
                        <OwnEntries today={today} />
                        {hasResults && <SectionHeading title={t('results.records')} />}
                        {(groups.length >= SEARCH_FROM || search !== '') && (
                            <SearchBox
                                label={t('results.search')}
                                value={search}
                                onChange={setSearch}
                            />
                        )}
                    </>
                }
                data={groups.filter(({ event }) => eventMatches(event, search))}
                renderItem={({ item }) => (
                    <RecordCard
                        group={item}
                        today={today}
                        onPress={() => navigation.navigate('EventResults', { groupKey: item.key })}
                    />
                )}
                empty={
                    hasResults ? (
                        <NoMatch />
                    ) : (
                        <EmptyState
                            icon="trophy-outline"
                            {...t('results.empty', { returnObjects: true })}
                            action={add}
                        />
                    )
                }
                footer={hasResults && <Button {...add} />}
            />
        </RecordsGate>
    );
};

export default ResultsScreen;
