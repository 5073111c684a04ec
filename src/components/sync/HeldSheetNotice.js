import { useNavigation } from '@react-navigation/native';
import { getSessionName } from '../../config/labels';
import { useRecord } from '../../hooks/useRecords';
import { Notice } from '../common';

export function HeldSheetNotice({ sheetId }) {
  const navigation = useNavigation();
  const sheet = useRecord('setupSheet', sheetId);
  const session = useRecord('session', sheetId);
  const sheetName = session ? `${getSessionName(session)} setup` : sheet?.name || 'A baseline';
  return (
    <Notice
      tone="danger"
      icon="git-merge-outline"
      title={`${sheetName} needs merging`}
      message="A teammate changed the same fields. Choose which values stay."
      onPress={() => navigation.navigate('SheetMerge', { sheetId })}
    />
  );
}
