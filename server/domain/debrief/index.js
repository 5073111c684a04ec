export * from './action-items.js';
export * from './balance.js';
export * from './choices.js';
export * from './corners.js';
export * from './run-conditions.js';
