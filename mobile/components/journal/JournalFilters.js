import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../src/i18n/format.js';
import AppText from '../AppText.js';
import SearchBox from '../forms/SearchBox.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import TagFilter from './TagFilter.js';

/** `search` is what `useJournalSearch` gives. */
const JournalFilters = ({ search: { count, found, query, setQuery, tags, tag, chooseTag } }) => {
    const { t } = useTranslation();
    const all = t('journal.count', { count });
    // i18next would build a new number format for each figure, at every key.
    const some = t('journal.found', { found: formatNumber(found.length), all });
    return (
        <>
            <SearchBox label={t('journal.search')} value={query} onChange={setQuery} />
            {tags.length > 0 && <TagFilter tags={tags} chosenKey={tag?.key} onChoose={chooseTag} />}
            <Row isSpread isWrapping>
                <AppText variant="detail" aria-live="polite">
                    {found.length === count ? all : some}
                </AppText>
                <Row gap={4}>
                    <Icon name="lock-outline" size={14} />
                    <AppText variant="detail">{t('journal.private')}</AppText>
                </Row>
            </Row>
        </>
    );
};

export default JournalFilters;
