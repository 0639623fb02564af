// `npm run screenshots [-- WORD…]` shoots and checks every screen, or those whose name holds a word.
import { mkdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { launchChromium } from '../support/chromium.js';
import { openPhone } from '../support/phone.js';
import { startTestServer } from '../support/testServer.js';
import { gatherCast } from './cast.js';
import { drawPicture, PICTURES } from './pictures.js';
import { registeredRoutes, routeOn } from './routes.js';
import { shoot } from './shoot.js';
import { takeSteps } from './steps.js';
import { WALKS } from './walks/index.js';

const FOLDER = 'screenshots';
const PHONES_AT_ONCE = Math.min(4, availableParallelism());

const words = process.argv.slice(2);
const isEverything = words.length === 0;
const isWanted = (name) => isEverything || words.some((word) => name.includes(word));

const walks = WALKS.map(({ who, stops }) => {
    const named = Object.entries(stops).map(([name, steps]) => [`${who}-${name}`, steps]);
    return { who, stops: named.slice(0, named.findLastIndex(([name]) => isWanted(name)) + 1) };
}).filter(({ stops }) => stops.length > 0);
const pictures = Object.keys(PICTURES).filter(() => isWanted('pictures'));
if (walks.length + pictures.length === 0) {
    console.error(`No screen's name holds ${words.join(' or ')}.`);
    process.exit(1);
}

const fail = (name, fault) => {
    console.error(`✖ ${name}: ${fault}`);
    process.exitCode = 1;
};

if (isEverything) rmSync(FOLDER, { recursive: true, force: true });
mkdirSync(FOLDER, { recursive: true });
const unvisited = new Set(isEverything ? registeredRoutes() : []);

const follow = async (phone, stops, cast) => {
    for (const [name, steps] of stops) {
        await takeSteps(phone, steps, cast);
        if (!isWanted(name)) continue;
        unvisited.delete(await routeOn(phone.page));
        const faults = await shoot(phone.page, `${FOLDER}/${name}`);
        for (const fault of faults) fail(name, fault);
        if (faults.length === 0) console.log(`✔ ${name}`);
    }
};

const [server, browser] = await Promise.all([startTestServer(), launchChromium()]);
try {
    const cast = await gatherCast(server);
    const onPhoneOf = async (who, options, use) => {
        const phone = await openPhone(browser, server, await cast.people[who](), options);
        await use(phone).catch((error) => fail(who, error.message));
        for (const crash of phone.crashes) fail(who, crash.stack);
        await phone.close();
    };
    const takeWalks = async () => {
        while (walks.length > 0) {
            const { who, stops } = walks.shift();
            await onPhoneOf(who, {}, (phone) => follow(phone, stops, cast));
        }
    };
    await Promise.all(Array.from({ length: PHONES_AT_ONCE }, takeWalks));
    for (const who of pictures)
        await onPhoneOf(who, { scale: 2 }, (phone) => drawPicture(phone, who));
    for (const route of unvisited) fail(route, 'no walk visits this route');
} finally {
    await browser.close();
    await server.stop();
}
