export * from './reminders.js';
export * from './sessions.js';
export * from './track-time.js';
