import { byName, searchAthletes } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText.js';
import RollCallRow from '../../components/brief/RollCallRow.js';
import SeenHeading from '../../components/brief/SeenHeading.js';
import TalkSheet from '../../components/brief/TalkSheet.js';
import SearchBox from '../../components/forms/SearchBox.js';
import ListPage from '../../components/ListPage.js';
import NoMatch from '../../components/states/NoMatch.js';
import SnapshotGate from '../../components/states/SnapshotGate.js';
import { useBrief } from '../../src/hooks/useBrief.js';
import { formatDate } from '../../src/i18n/format.js';

const LISTS = ['missing', 'unlogged', 'present'];

/** A heading and its athletes, for each list that has someone of that name. */
const linesOf = (brief, search) =>
    LISTS.flatMap((list) => {
        const rows = byName(searchAthletes(brief[list], search)).map((athlete) => ({
            key: list + athlete.id,
            athlete,
        }));
        return rows.length > 0 ? [{ key: list, count: rows.length }, ...rows] : [];
    });

const RollCall = ({ teamId, brief, isStale }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const [opened, setOpened] = useState(null);
    const reasons = new Map(
        (brief.attention ?? brief.painReports).map((one) => [one.id, one.reasons]),
    );

    const renderLine = ({ item: { key, count, athlete } }) =>
        athlete ? (
            <RollCallRow
                athlete={athlete}
                reasons={reasons.get(athlete.id)}
                onPress={() => setOpened(athlete)}
            />
        ) : (
            <SeenHeading
                title={t(`brief.rollCall.${key}`, { count })}
                teamId={teamId}
                unseen={key === 'present' && !isStale && !search ? brief.unseen : []}
            />
        );

    return (
        <>
            <ListPage
                header={
                    <>
                        <AppText variant="label">{formatDate(brief.date, 'long')}</AppText>
                        <SearchBox
                            label={t('terms.searchAthletes')}
                            value={search}
                            onChange={setSearch}
                        />
                    </>
                }
                empty={<NoMatch />}
                data={linesOf(brief, search)}
                renderItem={renderLine}
            />
            {opened && <TalkSheet athlete={opened} brief={brief} onClose={() => setOpened(null)} />}
        </>
    );
};

/** Everyone behind the brief's count. Params: `teamId`. */
const RollCallScreen = ({
    route: {
        params: { teamId },
    },
}) => (
    <SnapshotGate snapshot={useBrief(teamId)}>
        {(brief, { isStale }) => <RollCall teamId={teamId} brief={brief} isStale={isStale} />}
    </SnapshotGate>
);

export default RollCallScreen;
