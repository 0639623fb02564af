// A coach and an athlete who have used every feature. A new table needs a step here.
import { randomUUID } from 'node:crypto';
import { inDays } from './planning.js';
import { journalBodyOf, SAMPLES } from './samples.js';
import { importFile, sessionsFile } from './spreadsheets.js';
import { TODAY } from './testServer.js';

/** `says(what)` gives a text found nowhere else. `traces` are those, and all that names the person. */
const traced = async (signUp, name) => {
    const mark = randomUUID().slice(0, 8);
    const texts = new Set();
    const says = (what) => texts.add(`${what} ${mark}`) && `${what} ${mark}`;
    const person = await signUp({ displayName: says(name), sport: says('Sport') });
    return { ...person, says, traces: () => [person.id, person.email, ...texts] };
};

const useAccount = async (server, person) => {
    await person.put('/push-tokens', { token: `push-${person.id}`, platform: 'ios' });
    await person.post('/auth/watch-token');
    await server.nobody.post('/auth/code', { email: person.email });
};

const plan = async ({ coach, team }) => {
    const template = await coach.write('templates', {
        name: coach.says('Template'),
        exercises: [{ name: coach.says('Drill') }],
    });
    const assign = async (date, note) => {
        const batch = { id: randomUUID(), templateId: template.id, teamId: team.id, date, note };
        await coach.post('/assignments', { ...batch, plannedRpe: 7, plannedMinutes: 60 });
        return batch;
    };
    const doneBatch = await assign(TODAY);
    return { template, doneBatch, batch: await assign(inDays(2), coach.says('Instruction')) };
};

// The two logs are a spike in load, which raises an alert.
const train = async ({ athlete }) => {
    const { says, write } = athlete;
    const workouts = (await athlete.get('/assignments')).items;
    await athlete.log({ date: inDays(-27) });
    return {
        assignment: workouts.find(({ date }) => date !== TODAY),
        log: await athlete.log({
            assignmentId: workouts.find(({ date }) => date === TODAY).id,
            exercises: [{ name: says('Lift') }],
        }),
        checkIn: await athlete.checkIn({
            notes: says('Note'),
            ill: true,
            painArea: 'knee',
            painSide: 'left',
        }),
        result: await write('results', { ...SAMPLES.results, event: says('Trial') }),
        journalEntry: await write('journal-entries', {
            date: TODAY,
            body: journalBodyOf(says('Secret')),
            tags: [says('Tag')],
        }),
        timerPreset: await write('timer-presets', { label: says('Preset'), seconds: 45 }),
        restDay: await write('rest-days', { date: inDays(-1) }),
    };
};

const compete = async ({ coach, athlete, team }) => {
    const [competitionId, eventId] = [randomUUID(), randomUUID()];
    await coach.put(`/competitions/${competitionId}`, {
        teamId: team.id,
        name: coach.says('Meet'),
        date: TODAY,
        location: coach.says('Stadium'),
    });
    await coach.put(`/competitions/${competitionId}/events/${eventId}`, {
        ...SAMPLES.results,
        round: coach.says('Round'),
        athleteIds: [athlete.id],
    });
    const [entry] = (await athlete.get('/entries')).items;
    await coach.write('entry-results', { id: entry.id, value: 11.05 });
    return { competitionId, eventId, entry };
};

const lookAfter = async ({ coach, athlete, team, checkIn }) => {
    await coach.put(`/athletes/${athlete.id}/responses/${checkIn.id}`, {
        report: checkIn,
        reply: coach.says('Reply'),
    });
    await coach.put(`/teams/${team.id}/members/${athlete.id}`, { availability: 'modified' });
};

const bringHistory = async ({ coach, athlete, team }) => {
    const fileOf = (daysAgo) => sessionsFile(`${athlete.displayName},${inDays(-daysAgo)},60,5`);
    await importFile(athlete, fileOf(41), { fileName: athlete.says('Diary') });
    const { id } = await importFile(coach, fileOf(40), { team, fileName: coach.says('Sheet') });
    return { importId: id };
};

/** The coach has bought Elite. The athlete was once removed, and is back on the team. */
export const newFullClub = async (server) => {
    const coach = await traced(server.newCoach, 'Marit');
    const athlete = await traced(server.newAthlete, 'Ingrid');
    for (const person of [coach, athlete]) await useAccount(server, person);
    const receipt = server.appStore.buy({ tier: 'elite', period: 'year' });
    await coach.post('/plan/purchases', { receipt });

    const first = await coach.createTeam(coach.says('Team'));
    await athlete.join(first);
    await coach.put(`/teams/${first.id}/members/${athlete.id}`, { status: 'removed' });
    const team = await coach.post(`/teams/${first.id}/invite-code`);
    await athlete.join(team);
    await coach.post(`/teams/${team.id}/reminders`);

    const club = { coach, athlete, team, receipt };
    for (const step of [plan, train, compete, lookAfter, bringHistory])
        Object.assign(club, await step(club));
    await server.settle();
    return { ...club, alert: (await coach.get('/alerts')).items[0] };
};
