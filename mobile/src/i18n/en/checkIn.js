export default {
    save: 'Save check-in',
    addNote: 'Add a note',
    notes: 'Notes',
    notesExample: 'Anything that explains today',
    lessSleep: 'Half an hour less',
    moreSleep: 'Half an hour more',
    clearSleep: 'Clear hours slept',
    delete: 'Delete check-in',
    deleteQuestion: {
        title: 'Delete this check-in?',
        message: 'It leaves your history on every device.',
    },
};
