export default {
    explained:
        "Each athlete's ACWR on {{day}}, without and with this session. It counts what is already assigned, and assumes rest on other days.",
    needsEffort: "Set the minutes and RPE to see what this session does to each athlete's ACWR.",
    needsConnection: 'Session impact needs a connection.',
    age: 'These figures are from {{age}}.',
    reading: '{{ratio}} {{zone}}',
    noAcwr: 'No ACWR yet',
    overloaded: '{{count}} in caution or high risk',
    overloaded_zero: 'Nobody in caution or high risk',
    lighten: 'Lighten',
    lightenFor: 'Lighten for {{name}}',
    neededToLighten: "Lightened sessions need this date's impact, which hasn't loaded yet.",
    leaveOut: 'Leave out',
    leaveOutNamed: 'Leave out {{name}}',
};
