export * from './sessions.js';
export * from './track-time.js';
