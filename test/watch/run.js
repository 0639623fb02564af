import { buildPackage, checkViews, lintSwift, testPackage } from './swift.js';

await lintSwift();
await buildPackage();
await checkViews();
await testPackage();
