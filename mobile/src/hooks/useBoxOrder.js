import { useState } from 'react';

/** Gives each of a column of text boxes the props that make Return move on to the next. */
export const useBoxOrder = (ids) => {
    const [boxes] = useState(() => new Map());
    return (id) => ({
        ref: (box) => {
            boxes.set(id, box);
        },
        enterKeyHint: id === ids.at(-1) ? 'done' : 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => {
            const next = boxes.get(ids[ids.indexOf(id) + 1]);
            if (next) next.focus();
            else boxes.get(id).blur();
        },
    });
};
