import { useCallback } from 'react';
import EntryList from '../../components/journal/EntryList.js';
import RecordsGate from '../../components/states/RecordsGate.js';
import { JOURNAL } from '../../src/stores/journalDrafts.js';

const JournalScreen = ({ navigation }) => {
    const handleOpen = useCallback(
        (id) => navigation.navigate('JournalEditor', { id }),
        [navigation],
    );
    return (
        <RecordsGate collections={[JOURNAL]}>
            <EntryList onOpen={handleOpen} />
        </RecordsGate>
    );
};

export default JournalScreen;
