import { AnalysisScreen } from './AnalysisScreen';

export const analysisRoutes = [
  { name: 'Analysis', component: AnalysisScreen, permission: 'track:read', path: 'analysis' },
];
