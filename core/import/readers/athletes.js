import { memberLabels } from '../../memberLabels.js';
import { SKIP_NAME } from '../../imported.js';
import { Refusal } from '../../refusal.js';
import { unescapeFormula } from '../cells/text.js';
import { nameKey } from '../names.js';
import { badCell, missing } from '../problem.js';
import { remember } from '../remember.js';
import { cellOf } from '../table/column.js';
import { quote } from '../wording.js';

const ALL_MINE = 'All of these are me';

// Until the question about a name is answered, its rows are shown but belong to nobody.
const unmatched = (name) => ({ id: null, name, timeZone: null });

const asAthlete = ({ id, displayName, timeZone }, name = displayName) => ({ id, name, timeZone });

const ownRows = (names, { self, mapping, decide }) => {
    const spellings = new Map(names.toReversed().map((name) => [nameKey(name), name]));
    const options = [...spellings.values()].sort();
    if (options.length <= 1) return () => asAthlete(self, options[0]);

    const mine = decide({
        key: `self:${[mapping.athlete, mapping.lastName].flatMap((column) => column?.letter ?? [])}`,
        message: 'This file has several names. Which one is you?',
        options: [...options, ALL_MINE],
        guess: spellings.get(nameKey(self.displayName)),
    });
    if (mine === ALL_MINE) return () => asAthlete(self);
    return (name) => {
        if (name === '') return missing('name');
        const spelling = spellings.get(nameKey(name));
        if (mine === null) return unmatched(spelling);
        return spelling === mine ? asAthlete(self, mine) : badCell('name', name, 'is someone else');
    };
};

const teamRows = (names, { members, decide }) => {
    if (members.length === 0) {
        throw new Refusal(
            'invalid',
            'This team has no athletes yet. Import once they have joined.',
        );
    }
    const labels = memberLabels(members);
    const byLabel = new Map(members.map((member) => [labels.get(member.id), asAthlete(member)]));
    const everyone = [...byLabel.keys()].sort();
    if (names.length === 0) {
        const message = 'This file names no athlete. Whose rows are these?';
        const owner = decide({ key: 'owner', message, options: everyone });
        return () => byLabel.get(owner) ?? unmatched('');
    }

    const options = [...everyone, SKIP_NAME];
    const labelsLike = remember(() => []);
    for (const { id, displayName } of members)
        labelsLike(nameKey(displayName)).push(labels.get(id));

    return (name) => {
        if (name === '') return missing('name');
        const key = nameKey(name);
        const alike = labelsLike(key);
        const match = byLabel.has(name) ? name : alike.length === 1 ? alike[0] : null;
        const answer = decide({
            // Spellings share a question, unless spelling is all that tells two members apart.
            key: `athlete:${alike.length > 1 ? name : key}`,
            message: `Which athlete is ${quote(name)}?`,
            options,
            guess: match,
            settled: match !== null,
        });
        if (answer === null) return unmatched(name);
        return byLabel.get(answer) ?? badCell('name', name, 'is one that you chose to skip');
    };
};

/** Makes `row => { id, name, timeZone }`, for a team's file if there are `members`. */
export const createAthleteReader = (sheet) => {
    const { rows, mapping, members } = sheet;
    const clean = remember((cell) => unescapeFormula(cell.trim()));
    const nameOf = (row) => {
        const [first, last] = [mapping.athlete, mapping.lastName].map((column) =>
            clean(cellOf(row, column)),
        );
        return last === '' || first.endsWith(` ${last}`) ? first : `${first} ${last}`.trim();
    };
    const names = [...new Set(rows.map(nameOf))].filter(Boolean);
    const athleteNamed = remember((members ? teamRows : ownRows)(names, sheet));
    return (row) => athleteNamed(nameOf(row));
};
