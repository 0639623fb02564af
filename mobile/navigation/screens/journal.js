import JournalEditorScreen from '../../screens/athlete/JournalEditorScreen.js';
import JournalScreen from '../../screens/athlete/JournalScreen.js';

export default {
    Journal: { component: JournalScreen },
    JournalEditor: { component: JournalEditorScreen, title: 'journal.entry' },
};
