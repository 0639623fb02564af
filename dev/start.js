import { launchDevServer } from './server/launch.js';

const { url } = await launchDevServer();
console.log(`Plimsoll is running at ${url}`);
