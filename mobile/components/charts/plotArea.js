// Where the days lie in a chart. Every chart uses the same slots, so stacked ones line up.

export const Y_LABEL_WIDTH = 22;

/** What chart-kit keeps free beside its plot, given that label width. */
const LEFT = Y_LABEL_WIDTH + 18;
const RIGHT = 18;
const THUMB_REACH = 22;

export const slotWidth = (width, count) => (width - LEFT - RIGHT) / count;

export const slotCentre = (width, count, index) => LEFT + slotWidth(width, count) * (index + 0.5);

/** The day that a tap at `x` means: the nearest drawn one in reach, or else the one beneath it. */
export const indexAt = (width, drawn, x) => {
    const distanceTo = (index) => Math.abs(slotCentre(width, drawn.length, index) - x);
    const nearestFirst = [...drawn.keys()].sort((a, b) => distanceTo(a) - distanceTo(b));
    const inReach = (index) => drawn[index] && distanceTo(index) <= THUMB_REACH;
    return nearestFirst.find(inReach) ?? nearestFirst[0];
};
