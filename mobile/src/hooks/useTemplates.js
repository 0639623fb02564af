import { hasRoom } from '@plimsoll/core';
import { useMemo } from 'react';
import { usePlan } from './usePlan.js';
import { useRecords } from './useRecords.js';

const sortedBy = (records, keyOf) => [...records].sort((a, b) => keyOf(a).localeCompare(keyOf(b)));

/** The coach's templates by name. Those that a downgrade left no room for are `readOnly`. */
export const useTemplates = () => {
    const records = useRecords('templates');
    const tier = usePlan().plan?.tier;
    return useMemo(() => {
        const isBeyondPlan = (older) => Boolean(tier) && !hasRoom(tier, 'templates', older);
        const marked = sortedBy(records, ({ createdAt, id }) => createdAt + id).map(
            (template, older) => ({ ...template, readOnly: isBeyondPlan(older) }),
        );
        return {
            templates: sortedBy(marked, ({ name }) => name),
            isFull: isBeyondPlan(records.length),
        };
    }, [records, tier]);
};

/** Every exercise of the coach's templates, latest first. */
export const useTemplateExercises = () => {
    const records = useRecords('templates');
    return useMemo(
        () =>
            sortedBy(records, ({ updatedAt }) => updatedAt)
                .reverse()
                .flatMap(({ exercises }) => exercises),
        [records],
    );
};
