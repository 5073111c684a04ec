import { beginTelemetryUpload, processTelemetryFile } from '../api/telemetry';

export const telemetryUploadKinds = {
  telemetry: {
    label: 'Logger file',
    deletesRecordOnCancel: true,
    begin: (api, { recordId, sizeBytes }) => beginTelemetryUpload(api, recordId, sizeBytes),
    finish: (api, { recordId }) => processTelemetryFile(api, recordId),
  },
};
