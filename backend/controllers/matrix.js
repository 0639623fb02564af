import { MATRIX_WINDOW, matrixOf } from '@plimsoll/core';
import { readHistories } from '../models/histories.js';
import { openTeamView } from './teams.js';

export const getMatrix = async (context, request) => {
    const { date, members } = await openTeamView(context, request);
    const histories = await readHistories(context.db, members, { ...MATRIX_WINDOW, date });
    for (const member of members) member.history = histories.get(member.id);
    return matrixOf(members, date);
};
