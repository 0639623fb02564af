export * from './appearance.js';
export * from './metrics.js';
export * from './palettes.js';
export * from './tones.js';
export * from './typography.js';
