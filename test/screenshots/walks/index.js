import athlete from './athlete.js';
import coach from './coach.js';
import newcomers from './newcomers.js';
import offers from './offers.js';

/**
 * A walk starts on a fresh phone, held by `who` of the cast. Each of its `stops` is a picture's name
 * and the steps that lead there from the stop before. Walks run side by side, so one that shares
 * its person with another saves nothing on the server.
 */
export const WALKS = [...athlete, ...coach, ...newcomers, ...offers];
