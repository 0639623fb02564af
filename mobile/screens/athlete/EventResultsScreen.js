import { groupBy } from '@plimsoll/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import Button from '../../components/Button.js';
import Column from '../../components/Column.js';
import ListPage from '../../components/ListPage.js';
import RecordSummary from '../../components/results/RecordSummary.js';
import ResultRow from '../../components/results/ResultRow.js';
import RowGroup from '../../components/RowGroup.js';
import SectionHeading from '../../components/SectionHeading.js';
import { useEntries, useResultGroups } from '../../src/hooks/useResults.js';
import { joinDetails } from '../../src/i18n/format.js';
import { SMALL_GAP } from '../../src/theme/index.js';

const EventResultsScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const group = useResultGroups().find(({ key }) => key === route.params.groupKey);
    const meets = new Map(
        useEntries(group?.results[0].date)?.map(({ id, competitionName, round }) => [
            id,
            joinDetails(competitionName, round),
        ]),
    );
    const isEmptied = useIsFocused() && !group;
    useEffect(() => {
        if (isEmptied) navigation.goBack();
    }, [isEmptied, navigation]);
    if (!group) return null;

    const { event, unit, betterIs, best, results } = group;
    const years = groupBy([...results].reverse(), ({ date }) => date.slice(0, 4));
    const openEditor = (params) => navigation.navigate('ResultEditor', params);

    return (
        <ListPage
            header={
                <>
                    <AppText variant="title" role="heading">
                        {event}
                    </AppText>
                    {best && <RecordSummary group={group} meet={meets.get(best.entryId)} />}
                </>
            }
            data={[...years]}
            keyExtractor={([year]) => year}
            initialNumToRender={2}
            renderItem={({ item: [year, rows] }) => (
                <Column gap={SMALL_GAP}>
                    <SectionHeading title={year} />
                    <RowGroup>
                        {rows.map((result) => (
                            <ResultRow
                                key={result.id}
                                isInEvent
                                result={result}
                                meet={meets.get(result.entryId)}
                                onPress={() => openEditor({ id: result.id })}
                            />
                        ))}
                    </RowGroup>
                </Column>
            )}
            footer={
                <Button
                    label={t('results.add')}
                    icon="plus"
                    onPress={() => openEditor({ values: { event, unit, betterIs } })}
                />
            }
        />
    );
};

export default EventResultsScreen;
