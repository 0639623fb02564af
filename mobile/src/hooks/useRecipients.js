import { byName, impactOf, isOverloading, lightenedSession, mostLoadedFirst } from '@plimsoll/core';
import { useState } from 'react';
import { fetchExpectedLoads } from '../api/planning.js';
import { usePlan } from './usePlan.js';
import { useSnapshot } from './useSnapshot.js';

/** Each member's load sums on a date, by id. It fetches nothing without session impact in the plan. */
export const useExpectedLoads = (teamId, date) =>
    useSnapshot(usePlan().has('impact') && `impact/${teamId}/${date}`, (api) =>
        fetchExpectedLoads(api, teamId, date),
    );

const recipientOf = (member, { isChosen = member.availability !== 'out', ...choice } = {}) => ({
    ...member,
    ...choice,
    isChosen: isChosen && !member.readOnly,
});

// Lightening is worked out afresh, or an easier draft could leave that athlete with the hardest one.
const judge = (recipient, effort, loads) => {
    const asked = { ...effort, ...recipient.own };
    const lighter = isOverloading(impactOf(loads, asked)) && lightenedSession(loads, asked);
    const own = recipient.isLightened && lighter ? { ...recipient.own, ...lighter } : recipient.own;
    const impact = impactOf(loads, { ...effort, ...own });
    return {
        ...recipient,
        own,
        impact,
        commonImpact: impactOf(loads, effort),
        isOverloaded: recipient.isChosen && isOverloading(impact),
        canLighten: Boolean(lighter) && !recipient.isLightened,
    };
};

// In the order of the common session, so that a row stays under the finger that changes it.
const withImpact = (recipients, effort, loadsById) =>
    recipients
        .map((recipient) => judge(recipient, effort, loadsById[recipient.id]))
        .sort((a, b) => mostLoadedFirst(a.commonImpact, b.commonImpact));

/**
 * Who gets a drafted session: at first all who aren't out. `own` holds what an athlete gets in place
 * of the common `effort`. With an effort and `loadsById`, each recipient also has an `impact`.
 */
export const useRecipients = (members, { effort, loadsById }) => {
    const [choices, setChoices] = useState({});
    const plain = byName(members).map((member) => recipientOf(member, choices[member.id]));
    const recipients = effort && loadsById ? withImpact(plain, effort, loadsById) : plain;

    return {
        recipients,
        chosen: recipients.filter(({ isChosen }) => isChosen),
        hasChanges: Object.keys(choices).length > 0,
        /** `change` has any of `isChosen`, `own` and `isLightened`. */
        changeRecipients: (athletes, change) =>
            setChoices((before) => ({
                ...before,
                ...Object.fromEntries(athletes.map(({ id }) => [id, { ...before[id], ...change }])),
            })),
    };
};
