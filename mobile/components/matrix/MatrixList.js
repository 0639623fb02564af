import { matrixGroups } from '@plimsoll/core';
import { useMemo } from 'react';
import { useToday } from '../../src/hooks/useToday.js';
import { formatDay } from '../../src/i18n/format.js';
import ListPage from '../ListPage.js';
import DayHeadings from './DayHeadings.js';
import GroupSlice from './GroupSlice.js';
import MatrixKey from './MatrixKey.js';
import MatrixRow from './MatrixRow.js';
import TeamReadiness from './TeamReadiness.js';

const HEADINGS = { key: 'headings' };
// The list counts its own header as 0.
const STICKY_HEADINGS = [1];

const slicesOf = ({ group, athletes }) =>
    athletes.map((athlete, position) => ({
        key: athlete.id,
        athlete,
        place: { group, position, size: athletes.length },
    }));

const MatrixList = ({ matrix }) => {
    const { days, athletes } = matrix;
    const today = useToday();
    const items = useMemo(
        () => [HEADINGS, ...matrixGroups(athletes).flatMap(slicesOf)],
        [athletes],
    );
    const dayNames = useMemo(() => days.map((day) => formatDay(day, today)), [days, today]);

    const renderItem = ({ item }) =>
        item === HEADINGS ? (
            <DayHeadings days={days} today={today} />
        ) : (
            <GroupSlice {...item.place}>
                <MatrixRow athlete={item.athlete} dayNames={dayNames} />
            </GroupSlice>
        );

    return (
        <ListPage
            data={items}
            renderItem={renderItem}
            initialNumToRender={14}
            stickyHeaderIndices={STICKY_HEADINGS}
            // Android's clipping loses count of a list's children once one of them sticks.
            removeClippedSubviews={false}
            header={<TeamReadiness matrix={matrix} today={today} />}
            ListFooterComponent={MatrixKey}
            isGapless
        />
    );
};

export default MatrixList;
