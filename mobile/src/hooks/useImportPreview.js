import { useEffect, useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { fetchImportPreview } from '../api/spreadsheets.js';
import { useWorkspace } from '../context/appContexts.js';

export const isColumnKey = (key) => key.startsWith('column:');

// A column holds one field, so giving it to another takes it from the first.
const withAnswer = (choices, key, option) => {
    const kept = Object.entries(choices).filter(
        ([other, answer]) => !(isColumnKey(key) && isColumnKey(other) && answer === option),
    );
    return { ...Object.fromEntries(kept), [key]: option };
};

const askedSoFar = ({ asked }, { questions }) => [
    ...new Set([...asked, ...questions.map(({ key }) => key)]),
];

/** `questions` are the decisions that were ever open, in the order asked. The rest are `unasked`. */
const sortDecisions = ({ asked, preview }) => {
    const byKey = new Map(preview?.decisions.map((decision) => [decision.key, decision]));
    return {
        questions: asked
            .map((key) => byKey.get(key))
            .filter((one) => one && one.state !== 'settled'),
        unasked: [...byKey.values()].filter(
            ({ key, state }) => state === 'settled' || !asked.includes(key),
        ),
    };
};

/**
 * The server's reading of `file` with the user's answers so far. One request is under way at a time,
 * and answers given meanwhile go together in the next. Each reading has an `importId` of its own,
 * so that sending it again after a lost answer is harmless.
 */
export const useImportPreview = (file) => {
    const { api } = useWorkspace();
    const [choices, setChoices] = useState({});
    const [reading, setReading] = useState({ asked: [] });
    const [sent, setSent] = useState(0);
    const isAsking = useRef(false);

    useEffect(() => {
        if (isAsking.current || reading.choices === choices) return;
        isAsking.current = true;
        const settle = (outcome) => {
            isAsking.current = false;
            setReading({ ...reading, choices, ...outcome });
        };
        fetchImportPreview(api, { ...file, choices }, setSent).then(
            (preview) =>
                settle({
                    preview,
                    failure: null,
                    importId: newId(),
                    asked: askedSoFar(reading, preview),
                }),
            (failure) => settle({ failure }),
        );
    }, [api, file, choices, reading]);

    const isReading = reading.choices !== choices;
    // The server leaves out the answers that no longer apply, and never took one that it refused.
    const isHeard = !isReading && (!reading.failure || reading.failure.isRefusal);
    const standing = isHeard ? (reading.preview?.choices ?? {}) : choices;
    return {
        ...reading,
        ...sortDecisions(reading),
        choices,
        isReading,
        sent,
        failure: isReading ? undefined : reading.failure,
        /** Takes one key, or a list of those that get the same answer. */
        answer: (keys, option) =>
            setChoices([keys].flat().reduce((all, key) => withAnswer(all, key, option), standing)),
        retry: () => setChoices({ ...standing }),
    };
};
