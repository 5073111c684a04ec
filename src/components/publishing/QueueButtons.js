import { useNavigation } from '@react-navigation/native';
import { useRecords } from '../../hooks/useRecords';
import { FloatingButton, IconButton } from '../common';

/** An empty queue has this action in its empty state. */
export function NewPostButton() {
  const navigation = useNavigation();
  const hasPosts = useRecords('post').length > 0;
  return (
    hasPosts && (
      <FloatingButton label="New post" onPress={() => navigation.navigate('PostComposer')} />
    )
  );
}

export function DeliveryReportButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      label="Delivery report"
      icon="document-text-outline"
      color="textMuted"
      size={20}
      onPress={() => navigation.navigate('DeliveryReport')}
    />
  );
}
