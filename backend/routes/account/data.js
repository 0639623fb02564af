import { downloadAccountData } from '../../controllers/accountData.js';

export default [
    {
        method: 'get',
        path: '/me/data',
        summary: "Everything that is the caller's own, as one JSON file",
        handle: downloadAccountData,
    },
];
