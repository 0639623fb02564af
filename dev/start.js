import { launchDevServer } from './server/launch.js';

const { url } = await launchDevServer(process.env.PORT);
console.log(`Plimsoll is running at ${url}`);
