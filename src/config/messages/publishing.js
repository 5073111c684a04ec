export const publishingMessages = {};
