import { impactOf, isOverloading, lightenedSession, mostLoadedFirst } from '@plimsoll/core';
import { useState } from 'react';
import { fetchExpectedLoads } from '../api/planning.js';
import { usePlan } from './usePlan.js';
import { useSnapshot } from './useSnapshot.js';

/** Each member's load sums on a date, by id. It fetches nothing without session impact in the plan. */
export const useExpectedLoads = (teamId, date) =>
    useSnapshot(usePlan().has('impact') && `impact/${teamId}/${date}`, (api) =>
        fetchExpectedLoads(api, teamId, date),
    );

const recipientOf = (member, { isChosen = member.availability !== 'out', own } = {}) => ({
    ...member,
    isChosen: isChosen && !member.readOnly,
    own,
});

const withImpact = (recipients, effort, loadsById) =>
    recipients
        .map((recipient) => {
            const loads = loadsById[recipient.id];
            const session = { ...effort, ...recipient.own };
            const impact = impactOf(loads, session);
            const isOverloaded = recipient.isChosen && isOverloading(impact);
            const lighter = isOverloaded ? lightenedSession(loads, session) : null;
            return { ...recipient, impact, isOverloaded, lighter, rank: impactOf(loads, effort) };
        })
        // By the common session, so that a row stays under the finger that changes it.
        .sort((a, b) => mostLoadedFirst(a.rank, b.rank));

/**
 * Who gets a drafted session: at first all who aren't out. `own` holds what an athlete gets in place
 * of the common `effort`. With an effort and `loadsById`, each recipient also has an `impact`.
 */
export const useRecipients = (members, { effort, loadsById }) => {
    const [choices, setChoices] = useState({});
    const plain = members.map((member) => recipientOf(member, choices[member.id]));
    const recipients = effort && loadsById ? withImpact(plain, effort, loadsById) : plain;

    return {
        recipients,
        chosen: recipients.filter(({ isChosen }) => isChosen),
        hasChanges: Object.keys(choices).length > 0,
        /** `change` is `{ isChosen }`, `{ own }` or both. */
        changeRecipients: (athletes, change) =>
            setChoices((before) => ({
                ...before,
                ...Object.fromEntries(athletes.map(({ id }) => [id, { ...before[id], ...change }])),
            })),
    };
};
