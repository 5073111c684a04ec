export const networkMessages = {};
