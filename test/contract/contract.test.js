import { accountContract } from './accounts.js';
import { onBothApis } from './bothApis.js';
import { recordContract } from './records.js';
import { teamContract } from './teams.js';

await onBothApis((api) => {
    accountContract(api);
    recordContract(api);
    teamContract(api);
});
