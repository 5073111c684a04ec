import { useStore } from 'react-redux';
import { getSessionName } from '../../config/labels';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useSetupFormat } from '../../hooks/useSetupFormat';
import { useTeamLogo } from '../../hooks/useTeamLogo';
import { useUnits } from '../../hooks/useUnits';
import { selectDebriefReport } from '../../store/selectors/debriefReport';
import { renderDebriefDocument } from './pdf/debriefDocument';

/** Returns `[shareDebrief, isSharing]`. The PDF is made on the phone, so it works offline. */
export function useShareDebrief(sessionId) {
  const store = useStore();
  const { clock, sharing } = useAdapters();
  const units = useUnits();
  const setupFormat = useSetupFormat();
  const logoUri = useTeamLogo();

  return useAction(() => {
    const report = selectDebriefReport(store.getState(), sessionId, clock.now());
    const nameParts = ['Debrief', report.car?.number, getSessionName(report.session)];
    return sharing.sharePdf({
      html: String(renderDebriefDocument({ ...report, units, setupFormat, logoUri })),
      fileName: `${nameParts.filter(Boolean).join(' ')}.pdf`,
    });
  });
}
