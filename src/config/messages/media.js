export const mediaMessages = {};
