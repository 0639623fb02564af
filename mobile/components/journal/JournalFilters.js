import { memo, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { JournalSearchContext } from '../../src/context/appContexts.js';
import { formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import SearchBox from '../forms/SearchBox.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import TagFilter from './TagFilter.js';

const Controls = () => {
    const { t } = useTranslation();
    const { query, setQuery, tags, tag, chooseTag } = useContext(JournalSearchContext);
    return (
        <>
            <SearchBox label={t('journal.search')} value={query} onChange={setQuery} />
            {tags.length > 0 && <TagFilter tags={tags} chosenKey={tag?.key} onChoose={chooseTag} />}
        </>
    );
};

const Tally = () => {
    const { t } = useTranslation();
    const { count, matches } = useContext(JournalSearchContext);
    const { length } = matches.found;
    const all = useMemo(() => t('journal.count', { count }), [t, count]);
    // i18next would build a new number format for each figure, at every key.
    const words = length === count ? all : t('journal.found', { found: formatNumber(length), all });
    return (
        <AppText variant="detail" aria-live="polite">
            {words}
        </AppText>
    );
};

const JournalFilters = () => {
    const { t } = useTranslation();
    return (
        <>
            <Controls />
            <Row isSpread isWrapping>
                <Tally />
                <Row gap={4}>
                    <Icon name="lock-outline" size={14} />
                    <AppText variant="detail">{t('journal.private')}</AppText>
                </Row>
            </Row>
        </>
    );
};

export default memo(JournalFilters);
