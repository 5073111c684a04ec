import { TelemetryLapsScreen } from './TelemetryLapsScreen';
import { TelemetryUploadScreen } from './TelemetryUploadScreen';

export const telemetryRoutes = [
  {
    name: 'TelemetryUpload',
    component: TelemetryUploadScreen,
    permission: 'track:write',
    path: 'sessions/:sessionId/data',
    tab: 'AnalysisTab',
  },
  {
    name: 'TelemetryLaps',
    component: TelemetryLapsScreen,
    permission: 'track:write',
    path: 'logger-files/:fileId',
    tab: 'AnalysisTab',
  },
];
