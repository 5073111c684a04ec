export const authBrowser = {};
