export const telemetryFeature = {};
