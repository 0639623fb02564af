import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../src/i18n/format.js';
import ListRow from '../ListRow.js';
import PendingBadge from '../PendingBadge.js';
import ReadOnlyBadge from '../teams/ReadOnlyBadge.js';

const NAMED_EXERCISES = 2;

const TemplateRow = ({ template, ...props }) => {
    const { t } = useTranslation();
    const names = template.exercises.map(({ name }) => name);
    const opening = names.slice(0, NAMED_EXERCISES).join(', ');
    return (
        <ListRow
            title={template.name}
            badge={template.readOnly ? <ReadOnlyBadge /> : <PendingBadge record={template} />}
            detail={joinDetails(
                t('terms.exerciseCount', { count: names.length }),
                names.length > NAMED_EXERCISES ? `${opening}…` : opening,
            )}
            {...props}
        />
    );
};

export default TemplateRow;
