import { ClipMarkerScreen } from './ClipMarkerScreen';
import { MediaAssetScreen } from './MediaAssetScreen';
import { MediaScreen } from './MediaScreen';
import { MediaTrimScreen } from './MediaTrimScreen';
import { MediaUploadScreen } from './MediaUploadScreen';
import { VideoAlignmentScreen } from './VideoAlignmentScreen';
import { WatermarkSettingsScreen } from './WatermarkSettingsScreen';

const editRoutes = [
  { name: 'MediaUpload', component: MediaUploadScreen, path: 'media/upload' },
  { name: 'MediaTrim', component: MediaTrimScreen, path: 'media/assets/:assetId/trim' },
  { name: 'VideoAlignment', component: VideoAlignmentScreen, path: 'media/assets/:assetId/align' },
  { name: 'ClipMarker', component: ClipMarkerScreen, path: 'media/clip' },
].map((route) => ({ ...route, permission: 'media:write', tab: 'MediaTab' }));

export const mediaRoutes = [
  { name: 'Media', component: MediaScreen, permission: 'media:read', path: 'media' },
  {
    name: 'MediaAsset',
    component: MediaAssetScreen,
    permission: 'media:read',
    path: 'media/assets/:assetId',
    tab: 'MediaTab',
  },
  ...editRoutes,
  {
    name: 'WatermarkSettings',
    component: WatermarkSettingsScreen,
    permission: 'team:manage',
    path: 'team/logo',
    tab: 'TeamTab',
  },
];
