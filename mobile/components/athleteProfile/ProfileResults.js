import { useTranslation } from 'react-i18next';
import ResultRow from '../results/ResultRow.js';
import RowGroup from '../RowGroup.js';
import SectionHeading from '../SectionHeading.js';
import EmptyState from '../states/EmptyState.js';

const ProfileResults = ({ athlete: { results } }) => {
    const { t } = useTranslation();
    if (results.length === 0) {
        return (
            <EmptyState
                icon="trophy-outline"
                title={t('athleteProfile.noResults.title')}
                hint={t('athleteProfile.noResults.hint')}
            />
        );
    }
    return (
        <>
            <SectionHeading variant="label" title={t('athleteProfile.results')} />
            <RowGroup>
                {results.map((result) => (
                    <ResultRow key={result.id} result={result} />
                ))}
            </RowGroup>
        </>
    );
};

export default ProfileResults;
