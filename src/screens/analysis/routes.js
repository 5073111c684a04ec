import { AnalysisScreen } from './AnalysisScreen';
import { SeasonComparisonScreen } from './SeasonComparisonScreen';
import { SessionAnalysisScreen } from './SessionAnalysisScreen';
import { TrackLayoutScreen } from './TrackLayoutScreen';

const access = { permission: 'track:read', tab: 'AnalysisTab' };

export const analysisRoutes = [
  { ...access, name: 'Analysis', component: AnalysisScreen, path: 'analysis' },
  {
    ...access,
    name: 'SessionAnalysis',
    component: SessionAnalysisScreen,
    path: 'sessions/:sessionId/analysis',
    hasTabBar: true,
  },
  {
    ...access,
    name: 'SeasonComparison',
    component: SeasonComparisonScreen,
    path: 'season-comparison',
    hasTabBar: true,
  },
  { ...access, name: 'TrackLayout', component: TrackLayoutScreen, path: 'layouts/:layoutId' },
];
