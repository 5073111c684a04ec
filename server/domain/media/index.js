export * from './alignment.js';
export * from './failures.js';
export * from './framing.js';
export * from './limits.js';
export * from './silence.js';
export * from './timeline.js';
export * from './trim-plan.js';
export * from './watermark.js';
