import { NO_COLUMN, SKIP_NAME } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageText } from '../../src/i18n/format.js';
import OptionSheet from '../forms/OptionSheet.js';
import ListRow from '../ListRow.js';

// At the end of 300 names it would never be found.
const noneFirst = (options) =>
    [SKIP_NAME, NO_COLUMN].includes(options.at(-1))
        ? [options.at(-1), ...options.slice(0, -1)]
        : options;

/** A decision's present answer, which opens its options. */
const AnswerRow = ({ decision: { key, message, options }, value, onAnswer, ...props }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const title = value ? messageText(value) : t('importing.pick');
    return (
        <>
            <ListRow
                title={title}
                titleVariant="strong"
                aria-label={props.detail ? undefined : `${messageText(message)} ${title}`}
                onPress={() => setOpen(true)}
                {...props}
            />
            {isOpen && (
                <OptionSheet
                    title={messageText(message)}
                    options={noneFirst(options).map((option) => ({
                        value: option,
                        title: messageText(option),
                    }))}
                    value={value}
                    onChoose={(option) => onAnswer(key, option)}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

export default AnswerRow;
