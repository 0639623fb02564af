import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePrompts } from '../../src/context/appContexts.js';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard.js';
import ImportDone from './ImportDone.js';
import ImportReview from './ImportReview.js';
import ImportStart from './ImportStart.js';

/** Choose a file, review it, see the outcome. Without `teamChoice` the rows are the user's own. */
const ImportFlow = ({ teamChoice }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { notify } = usePrompts();
    const team = teamChoice?.team;
    const [cells, setCells] = useState('');
    const [file, setFile] = useState(null);
    const [outcome, setOutcome] = useState(null);
    useLeaveGuard(file !== null || cells !== '');

    const handleImported = (counts) => {
        // An import goes on when its screen is left.
        if (!navigation.isFocused()) notify(t('importing.done.title', { count: counts.added }));
        setOutcome(counts);
        setFile(null);
        if (file.text === cells) setCells('');
    };

    if (outcome)
        return <ImportDone outcome={outcome} team={team} onAgain={() => setOutcome(null)} />;
    if (file)
        return (
            <ImportReview
                file={file}
                team={team}
                onImported={handleImported}
                onLeave={() => setFile(null)}
            />
        );
    return (
        <ImportStart
            teamChoice={teamChoice}
            cells={cells}
            onCells={setCells}
            onFile={(chosen) => setFile({ ...chosen, teamId: team?.id })}
        />
    );
};

export default ImportFlow;
