import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../ListRow.js';
import RowGroup from '../RowGroup.js';
import TeamSheet, { teamRow } from '../teams/TeamSheet.js';
import Labelled from './Labelled.js';

/** Takes what `useFormTeam` returns. */
const TeamField = ({ teams, team, onChoose }) => {
    const { t } = useTranslation();
    const [isOpen, setOpen] = useState(false);
    return (
        <Labelled label={t('teams.team')}>
            <RowGroup>
                <ListRow
                    {...teamRow(t, team)}
                    endIcon="chevron-down"
                    onPress={teams.length > 1 ? () => setOpen(true) : undefined}
                />
            </RowGroup>
            {isOpen && (
                <TeamSheet
                    teams={teams}
                    team={team}
                    onChoose={onChoose}
                    onClose={() => setOpen(false)}
                />
            )}
        </Labelled>
    );
};

export default TeamField;
