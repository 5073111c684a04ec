export const publishingFeature = {};
