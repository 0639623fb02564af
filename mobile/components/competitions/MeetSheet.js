import { groupBy } from '@plimsoll/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBoxOrder } from '../../src/hooks/useBoxOrder.js';
import { useMarkDrafts } from '../../src/hooks/useMarkDrafts.js';
import { useMeetLines } from '../../src/hooks/useMeetLines.js';
import { useTeams } from '../../src/hooks/useTeams.js';
import { useToday } from '../../src/hooks/useToday.js';
import Button from '../Button.js';
import ListPage from '../ListPage.js';
import EmptyState from '../states/EmptyState.js';
import EventCard, { blocksOfEvent } from './EventCard.js';
import MeetSummary from './MeetSummary.js';

/** A whole meet on one screen. Offline its events can't change, but its marks can still be typed. */
const MeetSheet = ({ meet, isStale }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const hasBegun = meet.date <= useToday();
    const isReadOnly = useTeams().teams.find(({ id }) => id === meet.teamId)?.readOnly;
    const lines = useMeetLines(meet.entries);
    const drafts = useMarkDrafts(meet.id, lines);
    const byEvent = groupBy(lines, ({ eventId }) => eventId);
    const boxFor = useBoxOrder(
        meet.events.flatMap(({ id }) => byEvent.get(id) ?? []).map(({ id }) => id),
    );

    const canPlan = !isStale && !isReadOnly;
    const openEvent = (eventId) =>
        navigation.navigate('EventEditor', { competitionId: meet.id, eventId });
    const addEvent = canPlan && {
        label: t('competitions.event.add'),
        icon: 'plus',
        onPress: () => openEvent(),
    };

    return (
        <ListPage
            header={
                <MeetSummary
                    meet={meet}
                    lines={lines}
                    hasBegun={hasBegun}
                    isStale={isStale}
                    onEdit={
                        !isStale &&
                        (() => navigation.navigate('CompetitionEditor', { id: meet.id }))
                    }
                />
            }
            data={meet.events.flatMap((event) => blocksOfEvent(event, byEvent.get(event.id)))}
            initialNumToRender={3}
            maxToRenderPerBatch={2}
            // On Android, clipping takes the focus from a box that scrolls out of view.
            removeClippedSubviews={false}
            renderItem={({ item }) => (
                <EventCard
                    block={item}
                    drafts={drafts}
                    boxFor={hasBegun && !isReadOnly && boxFor}
                    onEdit={canPlan && (() => openEvent(item.event.id))}
                />
            )}
            empty={
                <EmptyState
                    icon="flag-checkered"
                    {...t('competitions.sheet.noEvents', { returnObjects: true })}
                    action={addEvent}
                />
            }
            ListFooterComponent={
                addEvent && meet.events.length > 0 ? (
                    <Button variant="dashed" {...addEvent} />
                ) : null
            }
        />
    );
};

export default MeetSheet;
