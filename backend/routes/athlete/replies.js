import { listReplies } from '../../controllers/brief/responses.js';

export default [
    {
        method: 'get',
        path: '/replies',
        summary: "Which of the caller's check-ins their coaches saw or answered in the last 7 days",
        handle: listReplies,
    },
];
