export const GUTTER = 16;
export const GAP = 12;
export const SMALL_GAP = 8;
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 50;

export const RADIUS = { card: 16, control: 12, chip: 22, badge: 11, sheet: 24 };
