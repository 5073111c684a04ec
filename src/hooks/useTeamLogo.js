import { useSelector } from 'react-redux';
import { selectWatermarkSettings, TEAM_LOGO_NAME } from '../store/selectors/media';
import { selectLocalValue } from '../store/thunks/localValues';
import { refreshTeamLogo } from '../store/thunks/mediaFiles';
import { useBackgroundRefresh } from './useBackgroundRefresh';
import { usePermission } from './useMember';

/** Returns the team's logo as a PNG data URI, also offline, or undefined when it has none. */
export function useTeamLogo() {
  const cachedLogo = useSelector((state) => selectLocalValue(state, TEAM_LOGO_NAME));
  const logoId = useSelector((state) => selectWatermarkSettings(state).logoId);
  // Sponsors do not sync the watermark settings, so only the server can tell them of a change.
  const isLogoIdSynced = usePermission('media:read');
  const isStale = !isLogoIdSynced || (logoId !== null && cachedLogo?.logoId !== logoId);

  useBackgroundRefresh(isStale ? refreshTeamLogo : null, logoId);
  return isLogoIdSynced && logoId === null ? undefined : (cachedLogo?.dataUrl ?? undefined);
}
