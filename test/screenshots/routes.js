import { readdirSync, readFileSync } from 'node:fs';

const NAVIGATION = new URL('../../mobile/navigation/', import.meta.url);

// `Name: { component:` in a table of screens, or `name="Name"` in a navigator.
const REGISTRATION = /(\w+): \{\s*component:|\.Screen\s+name="(\w+)"/g;

export const registeredRoutes = () =>
    readdirSync(NAVIGATION, { recursive: true })
        .filter((file) => file.endsWith('.js'))
        .flatMap((file) => [
            ...readFileSync(new URL(file, NAVIGATION), 'utf8').matchAll(REGISTRATION),
        ])
        .map(([, inTable, inNavigator]) => inTable ?? inNavigator);

export const routeOn = (page) =>
    page.evaluate(() => window.standIns.navigation.current?.getCurrentRoute().name);
