export default {
    heading: 'Exercises',
    counted: 'Exercises · {{count}}',
    add: 'Add exercise',
    edit: 'Edit exercise',
    name: 'Exercise',
    nameExample: 'Back squat',
    sets: 'Sets',
    reps: 'Reps',
    load: 'Load',
    loadExample: '80 kg',
    restSec: 'Rest (seconds)',
    notes: 'Notes',
};
