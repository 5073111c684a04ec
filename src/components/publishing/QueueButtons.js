import { useNavigation } from '@react-navigation/native';
import { FloatingButton, IconButton } from '../common';

export function NewPostButton() {
  const navigation = useNavigation();
  return <FloatingButton label="New post" onPress={() => navigation.navigate('PostComposer')} />;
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
