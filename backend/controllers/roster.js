import { readLatestCheckIns } from '../models/roster.js';
import { roomIn } from './planLimits.js';
import { openTeamView } from './teams.js';

export const getRoster = async (context, request) => {
    const { db, clock } = context;
    const { team, members } = await openTeamView(context, request);
    const [latest, teams, athletes] = await Promise.all([
        readLatestCheckIns(db, members),
        roomIn(db, team.coachId, 'teams', clock()),
        roomIn(db, team.coachId, 'athletes', clock()),
    ]);
    return {
        items: members.map(({ timeZone: _timeZone, ...member }) => ({
            ...member,
            ...latest.get(member.id),
            readOnly: !teams.fits(team.id) || !athletes.fits(member.id),
        })),
    };
};
