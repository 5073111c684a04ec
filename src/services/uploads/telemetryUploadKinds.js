export const telemetryUploadKinds = {};
