import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ChipStrip from '../ChipStrip.js';
import { formatTags } from './formatTags.js';

const ALL = { key: '' };

const TagFilter = ({ tags, chosenKey = ALL.key, onChoose }) => {
    const { t } = useTranslation();
    const chips = [ALL, ...tags].map(({ key, name }) => ({
        role: 'radio',
        label: name ? formatTags(name) : t('journal.allTags'),
        isChosen: key === chosenKey,
        onPress: () => onChoose(key === chosenKey ? ALL.key : key),
    }));
    return <ChipStrip role="radiogroup" aria-label={t('journal.tagFilter')} chips={chips} />;
};

export default memo(TagFilter);
