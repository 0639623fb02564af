import { useTranslation } from 'react-i18next';
import EmptyState from '../states/EmptyState.js';

const NoEntries = ({ isFiltered, create, onClear }) => {
    const { t } = useTranslation();
    if (!isFiltered)
        return (
            <EmptyState
                icon="notebook-outline"
                {...t('journal.empty', { returnObjects: true })}
                action={create}
            />
        );

    const { action, ...words } = t('journal.noMatch', { returnObjects: true });
    return (
        <EmptyState
            icon="magnify"
            {...words}
            action={{ label: action, variant: 'outline', onPress: onClear }}
        />
    );
};

export default NoEntries;
