export * from './candidates.js';
export * from './driven-lap.js';
export * from './formulas.js';
export * from './logged-engine.js';
export * from './simulation.js';
