import {
    competitionSchema,
    competitionsQuery,
    deleteQuery,
    entryResultSchema,
    eventParams,
    eventSchema,
    idParams,
} from '@plimsoll/core';
import { deleteCompetition, saveCompetition } from '../../controllers/competitions/competitions.js';
import { deleteEntryResult, putEntryResult } from '../../controllers/competitions/entryResults.js';
import { deleteEvent, saveEvent } from '../../controllers/competitions/events.js';
import { getCompetition, listCompetitions } from '../../controllers/competitions/sheet.js';

const competition = { path: '/competitions/:id', params: idParams };
const event = { path: '/competitions/:id/events/:eventId', params: eventParams };
const entryResult = { path: '/entry-results/:id', params: idParams };

export default [
    {
        method: 'get',
        path: '/competitions',
        summary: "The coach's competitions, latest first",
        query: competitionsQuery,
        handle: listCompetitions,
    },
    {
        method: 'get',
        ...competition,
        summary: 'A competition with its events, entries and results',
        handle: getCompetition,
    },
    {
        method: 'put',
        ...competition,
        summary: 'Create or edit a competition',
        body: competitionSchema,
        handle: saveCompetition,
    },
    {
        method: 'delete',
        ...competition,
        summary: 'Delete a competition; athletes keep their results',
        handle: deleteCompetition,
    },
    {
        method: 'put',
        ...event,
        summary: 'Create or edit an event, and set who is entered',
        body: eventSchema,
        handle: saveEvent,
    },
    {
        method: 'delete',
        ...event,
        summary: 'Delete an event; athletes keep their results',
        handle: deleteEvent,
    },
    {
        method: 'put',
        ...entryResult,
        summary: 'Write the result of the entry with this id',
        body: entryResultSchema,
        handle: putEntryResult,
    },
    {
        method: 'delete',
        ...entryResult,
        summary: 'Delete the result of the entry with this id',
        query: deleteQuery,
        handle: deleteEntryResult,
    },
].map((route) => ({ ...route, feature: 'competitions' }));
