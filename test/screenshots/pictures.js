// The README's pictures: four phones side by side, for each role.
import { answerCheckIn } from '../support/athleteSteps.js';
import { PHONE } from './shoot.js';
import { fill, see, tab, takeSteps } from './steps.js';

const GAP = 36;

const theme = (colorScheme) => (phone) => phone.page.emulateMedia({ colorScheme });
const answer = (phone) => answerCheckIn(phone, [5, 4, 3, 5]);
const scrollTo = (text) => (phone) =>
    phone.text(text).evaluate((heading) => {
        heading.style.scrollMargin = '16px';
        heading.scrollIntoView();
    });

// The coach's comes first, since the athlete's check-in changes the coach's figures.
export const PICTURES = {
    coach: [
        [see('Talk to first')],
        [tab('Squad'), 'Matrix'],
        [
            tab('Sessions'),
            'Templates',
            'Assign Speed endurance',
            fill('Planned minutes', 45),
            /^RPE 6,/,
            see(/in caution or high risk/),
            scrollTo(/^Sprint group · /),
        ],
        [theme('dark'), tab('Squad'), /^Sara Nilsen/],
    ],
    athlete: [
        ['Check in', answer, 'Half an hour more'],
        ['Save check-in', 'No reminder', see('Everything is synced')],
        [/^Lower-body strength/],
        [theme('dark'), tab('History')],
    ],
};

const pageOf = (shots) => `
    <style>
        body { display: flex; gap: ${GAP}px; margin: ${GAP}px; background: #ece4fb }
        img { width: ${PHONE.width}px; margin: -7px; border: 7px solid; border-radius: 36px; background: #000 }
    </style>
    ${shots.map((shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`).join('')}`;

export const drawPicture = async (phone, who) => {
    const shots = [];
    for (const steps of PICTURES[who]) {
        await takeSteps(phone, steps);
        shots.push(await phone.page.screenshot());
    }
    const easel = await phone.page.context().newPage();
    await easel.setViewportSize({
        width: GAP + shots.length * (PHONE.width + GAP),
        height: PHONE.height + 2 * GAP,
    });
    await easel.setContent(pageOf(shots));
    await easel.screenshot({ path: `docs/pictures/${who}.png`, scale: 'css' });
};
