import { matcherFor } from '@plimsoll/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ShortList from '../ShortList.js';
import Sheet from '../Sheet.js';
import NoMatch from '../states/NoMatch.js';
import OptionRow from './OptionRow.js';
import SearchBox from './SearchBox.js';

const EASY_TO_SCAN = 20;

/** One of any number of `options`, each a `value` and a row's props. It closes on a choice. */
const OptionSheet = ({ title, options, value, onChoose, onClose }) => {
    const { t } = useTranslation();
    const [search, setSearch] = useState('');
    const isWanted = matcherFor(search);
    const matches = options.filter((option) => isWanted(option.title));
    const handleChoose = (chosen) => {
        onClose();
        if (chosen !== value) onChoose(chosen);
    };
    return (
        <Sheet title={title} onClose={onClose}>
            {options.length > EASY_TO_SCAN && (
                <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
            )}
            {matches.length === 0 && <NoMatch />}
            <ShortList role="radiogroup" items={matches} first={2 * EASY_TO_SCAN}>
                {({ value: option, ...row }) => (
                    <OptionRow
                        key={option}
                        titleVariant="strong"
                        isChosen={option === value}
                        onPress={() => handleChoose(option)}
                        {...row}
                    />
                )}
            </ShortList>
        </Sheet>
    );
};

export default OptionSheet;
