// The season's two files, imported by the coach into a second team, against the rows sent one by one.
import { isDeepStrictEqual } from 'node:util';
import { importFile } from '../../support/spreadsheets.js';
import { mapInParallel } from '../mapInParallel.js';

// In a season's files, 5 is best on every item. Any other question fails the import.
const importAnswering = async (coach, team, text) => {
    const { questions } = await coach.post('/imports/preview?rows=0', { text, teamId: team.id });
    const answers = questions
        .filter(({ key }) => key.startsWith('best:'))
        .map(({ key }) => [key, 'Highest is best']);
    return (await importFile(coach, text, { team, choices: Object.fromEntries(answers) })).counts;
};

const figuresOn = async (coach, team, date) => {
    const { athletes } = await coach.get(`/teams/${team.id}/matrix?date=${date}`);
    return new Map(
        athletes.map(({ displayName, acwr, risk, readiness }) => [
            displayName,
            { acwr, risk, readiness },
        ]),
    );
};

export default async ({ server, season, files, coach, team, athletes }) => {
    const second = await coach.createTeam('Imported');
    for (const displayName of athletes.keys())
        await server.newAthlete({ team: second, displayName });
    let added = 0;
    for (const text of files) added += (await importAnswering(coach, second, text)).added;

    const dates = new Set(Object.values(season).flatMap((rows) => rows.map(({ date }) => date)));
    const byDate = await mapInParallel([...dates], async (date) => {
        const [sent, imported] = await Promise.all(
            [team, second].map((one) => figuresOn(coach, one, date)),
        );
        return [...sent].map(([name, figures]) =>
            isDeepStrictEqual(imported.get(name), figures)
                ? null
                : `${name} on ${date}: ${JSON.stringify(imported.get(name))}, sent as ${JSON.stringify(figures)}`,
        );
    });
    const verdicts = byDate.flat();
    const problems = verdicts.filter(Boolean);
    const [rows, same, days] = [added, verdicts.length - problems.length, verdicts.length].map(
        (count) => count.toLocaleString('en'),
    );
    return {
        summary: `Import: ${rows} rows; ${same} of ${days} athlete-days have the same ACWR, risk and readiness`,
        problems,
    };
};
