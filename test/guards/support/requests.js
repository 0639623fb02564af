// A valid request for every route, by its rightful caller. A new route needs a line here.
// `$name` stands for one of a club's ids (see stage.js), `$new` for a fresh id, `$now` for a stamp.
import { inDays } from '../../support/planning.js';
import { SAMPLES } from '../../support/samples.js';
import { wellnessFile } from '../../support/spreadsheets.js';
import { TODAY } from '../../support/testServer.js';

const by = (caller, tier) => (line, body) => ({ caller, tier, line, body });
const [anyone, athlete] = [by('nobody'), by('athlete')];
const [coach, pro, elite] = ['free', 'pro', 'elite'].map((tier) => by('coach', tier));

const recordRequests = (as, collection, id, optional) => [
    as(`put /${collection}/${id}`, { ...SAMPLES[collection], ...optional, updatedAt: '$now' }),
    as(`get /${collection}?cursor=0.0`),
    as(`delete /${collection}/${id}?updatedAt=$now`),
];

const range = `from=${inDays(-60)}&to=${inDays(7)}`;
const report = { ill: true, painArea: 'knee', painSide: 'right' };
const exercises = [{ name: 'Squat', sets: 3, reps: '5', load: '80', restSec: 90, notes: 'Deep' }];
const effort = { plannedRpe: 6, plannedMinutes: 45, note: 'Stay tall' };
const draft = { id: '$new', templateId: '$template', date: inDays(1), weeks: 2, ...effort };
const chosen = { athleteIds: ['$athlete'], adjustments: [{ athleteId: '$athlete', ...effort }] };
const meet = { teamId: '$team', name: 'Spring Open', date: inDays(-1), location: 'Bergen' };
const event = { event: '60 m', unit: 's', betterIs: 'lower', round: 'Final' };
const file = {
    text: wellnessFile(`$athleteName,${inDays(-3)},1,5,3,4,daily,no,Slept on the bus`),
    fileName: 'autumn.csv',
    choices: { 'type:tempo': 'training' },
};

export const REQUESTS = [
    anyone('get /health'),
    anyone('get /auth/methods'),
    anyone('post /auth/code', { email: 'ada@example.com' }),
    anyone('post /auth/code', { phone: '+4791234567' }),
    anyone('post /auth/sign-in', { requestId: '$codeRequest', code: '$code' }),
    anyone('post /auth/sign-in', { platform: 'apple', idToken: '$idToken' }),

    athlete('post /auth/sign-out'),
    athlete('post /auth/watch-token'),
    athlete('get /me'),
    athlete('get /me/data'),
    athlete('put /me', {
        displayName: 'Ada Berg',
        sport: 'Rowing',
        roles: ['athlete', 'coach'],
        timeZone: 'Asia/Kolkata',
        notifications: { replies: false },
    }),
    athlete('delete /me'),
    coach('delete /me'),
    athlete('put /push-tokens', { token: '$new', platform: 'ios' }),

    ...recordRequests(athlete, 'check-ins', '$checkIn', {
        ...report,
        kind: 'daily',
        hoursSlept: 7.5,
        notes: 'Woke early',
        source: 'phone',
    }),
    ...['daily', 'pre'].map((kind) =>
        athlete('put /check-ins/$new', { ...SAMPLES['check-ins'], kind, updatedAt: '$now' }),
    ),
    ...recordRequests(athlete, 'logs', '$log', { assignmentId: '$assignment', exercises }),
    ...recordRequests(athlete, 'results', '$result', { entryId: '$entry' }),
    ...recordRequests(athlete, 'journal-entries', '$journalEntry'),
    ...recordRequests(athlete, 'timer-presets', '$timerPreset'),
    ...recordRequests(athlete, 'rest-days', '$restDay'),
    athlete('get /assignments?cursor=0.0'),
    athlete('put /assignments/$assignment', { status: 'skipped', updatedAt: '$now' }),
    athlete('get /cursor?cursor=0.0'),
    athlete(`get /today?date=${TODAY}`),
    athlete(`get /entries?from=${inDays(-60)}`),
    athlete('get /replies'),

    athlete('get /invites/$invite'),
    athlete('post /join', { code: '$invite' }),
    athlete('get /memberships'),
    athlete('put /teams/$team/members/$athlete', { status: 'removed' }),

    athlete('post /imports/preview?rows=5', file),
    coach('post /imports/preview', { ...file, teamId: '$team' }),
    athlete('put /imports/$new', file),
    coach('put /imports/$new', { ...file, teamId: '$team' }),
    coach('get /imports'),
    coach('delete /imports/$import'),
    athlete('get /importers'),

    coach('get /plan'),
    coach('post /plan/purchases', { receipt: '$receipt' }),
    coach('get /teams'),
    coach('put /teams/$team', { name: 'Throwers' }),
    pro('put /teams/$new', { name: 'Jumpers' }),
    coach('delete /teams/$team'),
    coach('post /teams/$team/invite-code'),
    coach(`get /teams/$team/members?date=${TODAY}`),
    coach('put /teams/$team/members/$athlete', { availability: 'out' }),
    coach('put /teams/$team/members/$athlete', { status: 'removed' }),
    coach(`get /athletes/$athlete?date=${TODAY}`),

    coach(`get /teams/$team/brief?date=${TODAY}`),
    coach('post /teams/$team/reminders'),
    coach('post /teams/$team/seen', {
        checkIns: [{ athleteId: '$athlete', checkInId: '$checkIn', report }],
    }),
    coach('get /athletes/$athlete/check-ins'),
    coach(`get /athletes/$athlete/responses?month=${TODAY}`),
    coach('put /athletes/$athlete/responses/$checkIn', { report, reply: 'Rest today' }),

    ...recordRequests(coach, 'templates', '$template', { exercises }),
    coach('post /assignments', { ...draft, teamId: '$team' }),
    coach('post /assignments', { ...draft, ...chosen }),
    coach('post /assignments', { ...draft, ...chosen, id: '$takenId', teamId: '$team' }),
    coach(`get /teams/$team/assignments?${range}`),
    coach('post /teams/$team/copy-week', { date: inDays(7) }),
    coach('put /assignment-batches/$batch', { date: inDays(3) }),
    coach('delete /assignment-batches/$batch'),
    coach('put /assignment-batches/$batch/athletes/$athlete', effort),
    coach('delete /assignment-batches/$batch/athletes/$athlete'),

    pro(`get /teams/$team/matrix?date=${TODAY}`),
    pro('post /impact', { ...draft, ...chosen }),
    pro('post /impact', { ...draft, ...chosen, teamId: '$team' }),
    pro('get /alerts'),
    pro('put /alerts/$alert', { state: 'resolved', updatedAt: '$now' }),
    ...['wellness', 'results', 'load'].map((kind) =>
        pro(`get /teams/$team/export?kind=${kind}&${range}`),
    ),
    pro('get /competitions'),
    pro(`get /competitions?teamId=$team&limit=5&${range}`),
    pro('get /competitions/$competition'),
    pro('put /competitions/$competition', meet),
    pro('delete /competitions/$competition'),
    pro('put /competitions/$competition/events/$event', { ...event, athleteIds: ['$athlete'] }),
    pro('put /competitions/$competition/events/$new', { ...event, athleteIds: ['$athlete'] }),
    pro('delete /competitions/$competition/events/$event'),
    pro('put /entry-results/$entry', { value: 10.9, unit: 's', updatedAt: '$now' }),
    pro('delete /entry-results/$entry?updatedAt=$now'),
    elite(`get /teams/$team/analytics?date=${TODAY}&days=90`),
];
