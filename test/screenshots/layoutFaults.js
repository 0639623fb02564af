/** Runs in the page, after axe-core has loaded: what axe doesn't look for. */
export const layoutFaults = (touchSize) => {
    const { axe } = window;
    const root = document.getElementById('phone');
    const faults = [];
    const report = (fault, element) =>
        faults.push(`${fault}: "${(element.ariaLabel ?? element.textContent).slice(0, 60)}"`);

    const scrollsSideways = (box) =>
        box !== root &&
        (/auto|scroll/.test(getComputedStyle(box).overflowX) || scrollsSideways(box.parentElement));
    const checkEdges = ({ left, right }, element) => {
        if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(element))
            report('runs off the screen', element);
    };

    const checkControl = (control) => {
        const box = control.getBoundingClientRect();
        if (!axe.commons.aria.getRole(control)) report('has no role', control);
        if (!axe.commons.text.accessibleText(control)) report('has no name', control);
        if (Math.round(Math.min(box.width, box.height)) < touchSize)
            report(`is only ${Math.round(box.width)} by ${Math.round(box.height)}`, control);
        checkEdges(box, control);
    };

    const checkText = (text) => {
        const element = text.parentElement;
        const range = new Range();
        checkEdges(element.getBoundingClientRect(), element);
        for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+/gu)) {
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            const lines = new Set([...range.getClientRects()].map(({ top }) => top));
            if (lines.size > 1) report('breaks inside a word', element);
        }
    };

    axe.setup();
    for (const control of root.querySelectorAll('[tabindex="0"], button, a, input, textarea'))
        if (control.checkVisibility() && !control.closest('[aria-hidden=true]'))
            checkControl(control);
    axe.teardown();

    const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    while (texts.nextNode())
        if (texts.currentNode.parentElement.checkVisibility()) checkText(texts.currentNode);
    return faults;
};
