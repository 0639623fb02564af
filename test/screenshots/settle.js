const QUIET_FRAMES = 5;
const TALLEST_PICTURE = 6000;

// Runs in the page.
const untilStill = async (quietFrames) => {
    const root = document.getElementById('phone');
    const isLoading = () =>
        [...root.querySelectorAll('[role=progressbar]:not([aria-valuenow])')].some((spinner) =>
            spinner.checkVisibility(),
        );
    let quiet = 0;
    const changes = new MutationObserver(() => (quiet = 0));
    changes.observe(root, { subtree: true, childList: true, attributes: true });
    await document.fonts.ready;
    for (let frame = 0; quiet < quietFrames; frame += 1) {
        if (frame > 2000) throw new Error('The screen never came to rest.');
        await new Promise(requestAnimationFrame);
        quiet = isLoading() ? 0 : quiet + 1;
    }
    changes.disconnect();
};

// Runs in the page.
const heightOutOfView = () => {
    const top = [...document.querySelectorAll('#phone, #phone [role=dialog]')].at(-1);
    const hidden = [...top.querySelectorAll('div')]
        .filter((box) => box.scrollHeight > box.clientHeight)
        .filter((box) => /auto|scroll/.test(getComputedStyle(box).overflowY))
        .map((box) => box.scrollHeight - box.clientHeight);
    return Math.max(0, ...hidden);
};

/** Waits until nothing loads or moves. */
export const settle = (page) => page.evaluate(untilStill, QUIET_FRAMES);

/** Lengthens the window until nothing scrolls. A list draws more rows as it grows. */
export const unroll = async (page) => {
    const { width, height } = page.viewportSize();
    const wanted = Math.min(TALLEST_PICTURE, height + (await page.evaluate(heightOutOfView)));
    if (wanted === height) return;
    await page.setViewportSize({ width, height: wanted });
    await settle(page);
    await unroll(page);
};
