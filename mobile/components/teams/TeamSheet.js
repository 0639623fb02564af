import { useTranslation } from 'react-i18next';
import Disc from '../Disc.js';
import OptionSheet from '../forms/OptionSheet.js';
import ReadOnlyBadge from './ReadOnlyBadge.js';

/** A ListRow's props. */
export const teamRow = (t, { name, athleteCount, readOnly }) => ({
    leading: <Disc name={name} />,
    title: name,
    badge: readOnly && <ReadOnlyBadge />,
    detail: t('terms.athleteCount', { count: athleteCount }),
});

const TeamSheet = ({ teams, team, ...props }) => {
    const { t } = useTranslation();
    return (
        <OptionSheet
            title={t('teams.switch')}
            options={teams.map((one) => ({ value: one.id, ...teamRow(t, one) }))}
            value={team.id}
            {...props}
        />
    );
};

export default TeamSheet;
