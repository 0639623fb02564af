import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { messageText } from '../../src/i18n/format.js';
import OptionSheet from '../forms/OptionSheet.js';
import ListRow from '../ListRow.js';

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
                aria-label={`${messageText(message)} ${title}`}
                onPress={() => setOpen(true)}
                {...props}
            />
            {isOpen && (
                <OptionSheet
                    title={messageText(message)}
                    options={options.map((option) => ({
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
