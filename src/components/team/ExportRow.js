import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { exportTeam } from '../../services/api/team';
import { callApi } from '../../store/thunks/sessionThunk';
import { ListRow } from '../common';

export function ExportRow() {
  const dispatch = useDispatch();
  const { sharing, apiUrl } = useAdapters();
  const [shareExport, isExporting] = useAction(async () => {
    const { path, fileName } = await dispatch(callApi(exportTeam));
    await sharing.shareRemoteFile({ url: apiUrl + path, fileName, mimeType: 'application/zip' });
  });
  return (
    <ListRow
      icon="download-outline"
      tone="neutral"
      title="Export team data"
      subtitle={isExporting ? 'Preparing the export…' : 'As JSON and CSV'}
      onPress={shareExport}
    />
  );
}
