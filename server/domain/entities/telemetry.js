export const telemetryEntities = [];
