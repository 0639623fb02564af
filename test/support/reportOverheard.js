// Preloaded into a watched server process. It writes at once, so that a kill loses nothing.
import { writeSync } from 'node:fs';
import { overhear } from './overhear.js';
import { SPARE_PIPE } from './serverProcess.js';

overhear((text) => writeSync(SPARE_PIPE, `${JSON.stringify(text)}\n`));
