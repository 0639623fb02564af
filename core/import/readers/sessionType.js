import { toWords } from '../cells/text.js';
import { quote } from '../wording.js';
import { optionalReader } from './cellReader.js';

const CONTEST =
    'competition|comp|match|game|race|meet|tournament|regatta|championships?|fixture|kamp|konkurranse|wettkampf|spiel|wedstrijd|partido|competicion|gara';
const IS_CONTEST = new RegExp(`^(?:(?:home|away|league|cup|official) )?(?:${CONTEST})(?: ?day)?$`);
const MENTIONS_CONTEST = new RegExp(`\\b(?:${CONTEST}|friendly|scrimmage)(?:e?s)?\\b`);

/** Makes `row => type`. "Match" is a competition, "Gym" is training, "Race pace" is asked about. */
export const createTypeReader = (sheet) =>
    optionalReader('type', sheet, 'training', (cell) => {
        const words = toWords(cell);
        if (!IS_CONTEST.test(words) && !MENTIONS_CONTEST.test(words)) return 'training';
        const settled = IS_CONTEST.test(words);
        const answer = sheet.decide({
            key: `type:${words}`,
            message: `Is ${quote(cell)} training or a competition?`,
            options: ['Training', 'Competition'],
            guess: settled ? 'Competition' : 'Training',
            settled,
        });
        return answer.toLowerCase();
    });
