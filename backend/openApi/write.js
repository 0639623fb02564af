import { writeFileSync } from 'node:fs';
import { describeApi, OPEN_API_FILE } from './describe.js';

writeFileSync(OPEN_API_FILE, `${JSON.stringify(describeApi(), null, 2)}\n`);
