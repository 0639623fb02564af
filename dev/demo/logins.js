const DEMO_DOMAIN = '@demo.plimsoll.example';

export const demoAddress = (name) => `${name}${DEMO_DOMAIN}`;

export const isDemoAddress = (email) => Boolean(email?.endsWith(DEMO_DOMAIN));

export const TEST_LOGINS = [
    {
        email: demoAddress('ingrid'),
        name: 'Ingrid Dahl',
        about: 'Athlete with a season of history',
    },
    { email: demoAddress('marit'), name: 'Marit Solheim', about: 'Coach on Elite' },
    { email: demoAddress('owen'), name: 'Owen Price', about: 'Coach on Free' },
    { email: demoAddress('newcomer'), name: 'Newcomer', about: 'A new, empty account' },
];
