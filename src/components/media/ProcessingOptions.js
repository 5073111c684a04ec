import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { CORNER_LABELS } from '../../config/mediaLabels';
import { usePermission } from '../../hooks/useMember';
import { selectWatermarkSettings } from '../../store/selectors/media';
import { ListGroup, ListRow, SwitchRow } from '../common';

/** Without a team logo, it says so in place of the switch. `onLeave` runs before it navigates. */
export function WatermarkRow({ value, onChange, onLeave }) {
  const navigation = useNavigation();
  const canManage = usePermission('team:manage');
  const { logoId, corner } = useSelector(selectWatermarkSettings);

  function openSettings() {
    onLeave?.();
    navigation.navigate('WatermarkSettings');
  }

  if (logoId) {
    return (
      <SwitchRow
        title="Team logo"
        subtitle={CORNER_LABELS[corner]}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <ListRow
      title="No team logo yet"
      subtitle={`Nothing is watermarked until ${canManage ? 'you add' : 'an admin adds'} one.`}
      onPress={canManage ? openSettings : undefined}
    />
  );
}

/** Edits `value`, `{ watermark, trimSilence, split }`, with the options that apply to `kinds`. */
export function ProcessingOptions({ kinds, value, onChange, onLeave }) {
  const hasKind = (...names) => kinds.some((kind) => names.includes(kind));
  const bindOption = (name) => ({
    value: value[name],
    onChange: (isOn) => onChange({ ...value, [name]: isOn }),
  });

  return (
    <ListGroup>
      {hasKind('video', 'image') && <WatermarkRow onLeave={onLeave} {...bindOption('watermark')} />}
      {hasKind('video', 'audio') && (
        <SwitchRow title="Trim silence" {...bindOption('trimSilence')} />
      )}
      {hasKind('video') && (
        <SwitchRow
          title="Process in parallel parts"
          subtitle="Always on above 20 minutes"
          {...bindOption('split')}
        />
      )}
    </ListGroup>
  );
}
