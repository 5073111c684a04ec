export const telemetryMessages = {};
