// A step is the name of a control to tap, or a function of the phone and the cast.
import { settle } from './settle.js';

export const tab = (name) => (phone) => phone.openTab(name);
export const see = (text) => (phone) => phone.see(text);
export const fill = (name, value) => (phone) => phone.fill(name, value);
export const inSheet = (name) => (phone) => phone.sheet.tap(name);
export const untilNoticeGoes = ({ page }) => page.getByRole('alert').waitFor({ state: 'detached' });

export const CLOSE = inSheet('Close');
export const DISCARD = inSheet('Discard');

export const takeSteps = async (phone, steps, cast) => {
    for (const step of steps) {
        await (typeof step === 'function'
            ? step(phone, cast)
            : phone.control(step).first().click());
        await settle(phone.page);
    }
    // A finger leaves no hover behind.
    await phone.page.mouse.move(0, 0);
};
