export const setupMessages = {};
