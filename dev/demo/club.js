// A made-up athletics club. An athlete's second entry names a story in stories.js.
export const COACHES = [
    {
        name: 'Marit Solheim',
        tier: 'elite',
        teams: {
            'Sprint group': [
                ['Ingrid Dahl', 'veteran'],
                ['Sara Nilsen', 'spike'],
                ['Tom Berg', 'slump'],
                ['Maya Okafor', 'hamstring'],
                ['Jonas Vik', 'silent'],
                ['Ada Lindqvist', 'away'],
                ['Leo Marchetti', 'newcomer'],
                ['Eli Haddad', 'building'],
                ['Noor Rahman'],
                ['Kofi Mensah'],
                ['Lea Fischer'],
                ['Omar Aziz'],
                ['Zoë Müller'],
                ['Henrik Aas', 'late'],
            ],
            Juniors: [
                ['Emil Strand'],
                ['Priya Nair', 'late'],
                ['Mathea Lund'],
                ['Yusuf Demir'],
                ['Clara Novak'],
            ],
        },
    },
    {
        name: 'Owen Price',
        tier: 'free',
        teams: {
            'Harbour runners': [['Rhys Morgan'], ['Amara Diallo', 'slump'], ['Finn Doyle', 'late']],
        },
    },
];

const exercise = (name, sets, reps, load, restSec, notes) => ({
    name,
    sets,
    reps,
    load,
    restSec,
    notes,
});

/** The club's week from Monday; the days that are left out are rest. */
export const TRAINING_WEEK = [
    {
        weekday: 0,
        name: 'Acceleration',
        minutes: 75,
        rpe: 6,
        exercises: [
            exercise('Sled push', 4, '20 m', '30 kg', 120),
            exercise('Block start', 6, '30 m', null, 180, 'Stay low for eight steps.'),
        ],
    },
    {
        weekday: 1,
        name: 'Lower-body strength',
        minutes: 60,
        rpe: 7,
        exercises: [
            exercise('Back squat', 4, '5', '80 kg', 180),
            exercise('Romanian deadlift', 3, '8', '60 kg', 120),
            exercise('Split squat', 3, '8 each side', null, 90),
            exercise('Nordic curl', 3, '5', null, 120, 'Lower slowly.'),
            exercise('Calf raise', 3, '12', '20 kg', 60),
        ],
    },
    {
        weekday: 2,
        name: 'Tempo and core',
        minutes: 50,
        rpe: 4,
        exercises: [
            exercise('Tempo run', 10, '100 m', '70%', 45),
            exercise('Side plank', 3, '40 s', null, 30),
        ],
    },
    {
        weekday: 4,
        name: 'Speed endurance',
        minutes: 70,
        rpe: 8,
        exercises: [
            exercise('Flying sprint', 3, '30 m', null, 240),
            exercise('Fast run', 4, '150 m', '95%', 480),
        ],
    },
    {
        weekday: 5,
        name: 'Power and jumps',
        minutes: 60,
        rpe: 5,
        exercises: [
            exercise('Power clean', 5, '3', '55 kg', 150),
            exercise('Hurdle hop', 4, '6', null, 90),
        ],
    },
];
