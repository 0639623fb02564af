import { startTestServer } from '../support/testServer.js';
import { startStage } from './stage.js';
import { buildPackage, checkViews, lintSwift, testPackage } from './swift.js';

await lintSwift();
await buildPackage();
await checkViews();

const server = await startTestServer();
const stage = await startStage(server);
try {
    await testPackage({ PLIMSOLL_STAGE: stage.url });
} finally {
    stage.stop();
    await server.stop();
}
