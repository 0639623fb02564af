import { DONE, NOT_DONE } from '../cells/status.js';

// How surely a header names a field. A HINT is never taken without asking.
export const HINT = 1;
const FALLBACK = 2;
const LIKELY = 3;
const SURE = 4;

const has = (words) => new RegExp(`\\b(?:${words})\\b`);
const is = (words) => new RegExp(`^(?:${words})(?: \\d)?$`);

const HOURS = 'hours?|hrs?|h';
const MINUTES = 'minutes?|mins?|minut(?:er|ter|en|os)';
const SLEEP = 'sleep|slept|asleep|sleeping|schlaf|sovn|sommeil|sueno';
const LENGTH = `${HOURS}|${MINUTES}|duration|length|long|quantity|amount|time`;
const PERSON =
    'athlete|player|runner|swimmer|rider|rower|student|participant|member|person|athlet|spieler|spiller|utover|joueur|jugadora?|atleta';
const NOT_A_PERSON =
    'team(?! member)|club|squad|group|coach|parent|session|workout|activity|exercise|event|file|sport|day|load|comments?|notes?|position|age|weight|type|status';
const STAFF = 'coach|coaches|staff|physio|medical|private';
const ACHE = 'pain|injury|body';

// Columns that are about a field without being it.
export const DERIVED = has(
    'planned\\w*|plan|target|goal|expected|prescribed|avg|mean|weekly|rolling|cumulative|acute|chronic|baseline|(?<!time )(?:hr|pwr)?zone|z score',
);

/** Per field: `not` rules a header out, and the first of `ranks` that matches gives its rank. */
export const HEADER_RULES = {
    date: {
        not: has('birth|dob|modified|updated|joined|exported|injury|period|week'),
        ranks: [
            [
                LIKELY,
                has(
                    'timestamp|time stamp|completion time|submitted|submission|created|effective ?time\\w*|zeitstempel|tidsmerke|horodateur|marca temporal',
                ),
            ],
            [
                SURE,
                has('(?:session|workout|start|end)?date(?:time)?|workout ?day|dato|datum|fecha'),
            ],
            [SURE, is('data|(?:(?:session|training) )?day')],
            [FALLBACK, has('time|start|started|when|day')],
        ],
    },
    athlete: {
        not: has(`${NOT_A_PERSON}|rpe|^(?:(?:${PERSON}|your) )?(?:last|family) name$`),
        ranks: [
            [FALLBACK, has(`(?:${PERSON}|user) (?:id|number|no|code)|e ?mail|user ?name|^user$`)],
            [SURE, is(`(?:${PERSON})s?`)],
            [SURE, has(`(?:${PERSON}|your|full)(?: s)? ?name`)],
            [
                LIKELY,
                has(
                    `names?|firstname|forename|vorname|(?:for)?na[vm]n|naam|(?:pre)?nom|nombre|nome|^who|(?:which|select|choose|team) (?:\\w+ )?(?:${PERSON})`,
                ),
            ],
        ],
    },
    lastName: {
        not: has(`${NOT_A_PERSON}|first`),
        ranks: [[SURE, has('last ?name|family name|surname|nachname|e[tf]terna[vm]n')]],
    },
    sleep: {
        not: has('notes?|comments?|deep|rem'),
        ranks: [
            [
                SURE,
                has(`sleep ?quality|(?:quality|well) .*(?:${SLEEP})|schlafqualitat|sovnkvalitet`),
            ],
            [0, has(LENGTH)],
            [LIKELY, has(SLEEP)],
        ],
    },
    energy: {
        not: has('kj|kcal|calories|burned|expenditure|intake|notes?|comments?'),
        ranks: [
            [SURE, has('energy|energi[sz]ed|energetic|energi[ea]?')],
            [LIKELY, has('fatigued?|tired|tiredness|fresh|freshness|fatiga|mudigkeit')],
        ],
    },
    soreness: {
        not: has('areas?|location|where|side|site|throat|notes?|comments?'),
        ranks: [
            [SURE, has('(?:muscle)?soreness|sore|doms|muskelkater|stolhet|courbatures')],
            [LIKELY, has('muscles?|muscular|stiffness')],
            [HINT, has('pain|aches?|legs')],
        ],
    },
    mood: {
        not: has('notes?|comments?'),
        ranks: [
            [SURE, has('mood|stimmung|humor|humeur|animo')],
            [LIKELY, has('happiness|happy')],
            [HINT, has('stress|stressed|motivation|feel|feeling')],
        ],
    },
    rpe: {
        not: has('x|coach|relative|factor'),
        ranks: [
            [HINT, has('load .*rpe|rpe .*load')],
            [LIKELY, has('s ?rpe|rpe au')],
            [SURE, has('(?:session)?rpe|(?:perceived)?exertion|borg|cr 10|perceived effort')],
            [LIKELY, has('how (?:hard|intense|difficult)')],
            [FALLBACK, has('effort|intensity|difficulty')],
        ],
    },
    minutes: {
        not: has(
            `${SLEEP}|bed|wake|nap|rest|pace|per|km|mile|heart|bpm|max|^min hr|^hr min$|load|rpe|start|end|completion|modified|frame|stamp|of day|date`,
        ),
        ranks: [
            [
                SURE,
                has(
                    'duration\\w*|\\w+duration(?<!sleepduration)|how long|time ?total|timetotalinhours|total time|dauer|varighet|duree|duracion|durata|duur',
                ),
            ],
            [SURE, has(MINUTES)],
            [
                LIKELY,
                has(
                    `(?:session|training|workout|practice|moving|elapsed) (?:time|length|${HOURS})`,
                ),
            ],
            [LIKELY, is(`(?:time|length) (?:in )?(?:${HOURS}|s|secs?|seconds|h+ mm(?: ss)?)`)],
            [FALLBACK, is('hours(?: trained)?|hrs|seconds')],
            [HINT, has('time|length|hours')],
        ],
    },
    wholeHours: { ranks: [[HINT, is(`(?:(?:duration|session|training|time) )?(?:${HOURS})`)]] },
    hoursSlept: {
        not: has('quality|deep|rem|light|nap|fall|what time|start|end'),
        ranks: [
            [
                SURE,
                has(
                    `(?:${SLEEP})\\b.* (?:${LENGTH})|(?:${LENGTH})\\b.* (?:${SLEEP})|hours(?:slept|ofsleep)|sleep(?:hours|duration)|schlafdauer`,
                ),
            ],
            [HINT, is(`${SLEEP}|${HOURS}`)],
        ],
    },
    kind: {
        ranks: [
            [SURE, has('kind|check in type')],
            [LIKELY, has('type|timing|pre (?:or )?post')],
        ],
    },
    type: {
        ranks: [
            [SURE, is('(?:(?:session|workout|activity|training|event) ?)?(?:type|typ|tipo)')],
            [SURE, has('(?:type|kind) of (?:session|training|workout|activity)')],
            [LIKELY, is('kind|session|activity|activity names?|category|event')],
        ],
    },
    status: {
        mayNameThePlan: true,
        ranks: [
            [SURE, is('(?:(?:session|workout|training|activity|completion) ?)?(?:status|state)')],
            [SURE, is(`(?:(?:is|was|session|workout) )?(?:${DONE}|${NOT_DONE})|attendance`)],
            [SURE, is(`(?:${DONE}|${NOT_DONE}) (?:or |vs? )?(?:${DONE}|${NOT_DONE})`)],
            [LIKELY, has('status|statut|estado|outcome')],
        ],
    },
    ill: { ranks: [[SURE, has('ill|illness|sick|unwell')]] },
    painArea: { ranks: [[SURE, has(`(?:${ACHE}) ?(?:area|location|part)`)]] },
    painSide: { ranks: [[SURE, has(`(?:${ACHE}) ?side`)]] },
    notes: {
        not: has(
            `(?:${STAFF})(?: s)? (?:notes?|comments?|remarks?|feedback)|(?:from|by) (?:the )?(?:${STAFF})|^\\w+ (?:${STAFF})$`,
        ),
        ranks: [
            [
                SURE,
                has('notes?|comments?|anything else|kommentar|notizen|commentaires?|comentarios?'),
            ],
            [LIKELY, has('remarks?|feedback|anything')],
        ],
    },
    answeredAt: {
        ranks: [
            [SURE, has('timestamp|time stamp|completion time|submitted')],
            [LIKELY, is('time|time of day')],
        ],
    },
};
