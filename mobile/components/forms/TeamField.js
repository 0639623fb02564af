import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Disc from '../Disc.js';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import Labelled from './Labelled.js';
import OptionSheet from './OptionSheet.js';

/** Takes what `useFormTeam` returns. */
const TeamField = ({ teams, team, onChoose }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    const rowOf = ({ name, athleteCount }) => ({
        leading: <Disc name={name} />,
        title: name,
        detail: t('terms.athleteCount', { count: athleteCount }),
    });
    return (
        <Labelled label={t('teams.team')}>
            <RowGroup>
                <ListRow
                    {...rowOf(team)}
                    aria-label={t('teams.chosen', { name: team.name })}
                    endIcon="chevron-down"
                    onPress={teams.length > 1 ? () => setOpen(true) : undefined}
                />
            </RowGroup>
            {isOpen && (
                <OptionSheet
                    title={t('teams.team')}
                    options={teams.map((one) => ({ value: one.id, ...rowOf(one) }))}
                    value={team.id}
                    onChoose={onChoose}
                    onClose={() => setOpen(false)}
                />
            )}
        </Labelled>
    );
};

export default TeamField;
