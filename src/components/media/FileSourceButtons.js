import { useAdapters } from '../../hooks/useAdapters';
import { Button, Card, Column, IconCircle, Row, Text } from '../common';

function SourceTile({ icon, title, subtitle, onPress }) {
  return (
    <Card label={title} onPress={onPress} style={{ flex: 1 }}>
      <IconCircle name={icon} size={44} />
      <Column>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </Column>
    </Card>
  );
}

function DeniedCameraRollCard({ onPickFromFiles }) {
  const { pickers } = useAdapters();
  return (
    <Card stripe="warning" role="alert">
      <Column gap="xs">
        <Text variant="cardTitle">Outlap can’t see your camera roll</Text>
        <Text variant="secondary" color="textMuted">
          Access to photos is turned off. Allow it in Settings, or choose from Files, which needs no
          permission.
        </Text>
      </Column>
      <Button label="Choose from Files" variant="tinted" isCompact onPress={onPickFromFiles} />
      <Button label="Open Settings" variant="secondary" isCompact onPress={pickers.openSettings} />
    </Card>
  );
}

/** The two sources of a useMediaPicker `picker`, and the way out of a denied camera roll. */
export function FileSourceButtons({ picker, isCompact = false }) {
  const sources = [
    {
      title: 'Camera roll',
      subtitle: 'Videos and photos',
      icon: 'images-outline',
      onPress: picker.pickFromCameraRoll,
    },
    {
      title: 'Files',
      subtitle: 'Memory cards and recordings',
      icon: 'folder-open-outline',
      onPress: picker.pickFromFiles,
    },
  ];
  return (
    <>
      <Row gap="md" align="stretch">
        {sources.map(({ title, icon, subtitle, onPress }) =>
          isCompact ? (
            <Button
              key={title}
              label={title}
              icon={icon}
              variant="tinted"
              isCompact
              isFlexible
              onPress={onPress}
            />
          ) : (
            <SourceTile
              key={title}
              title={title}
              icon={icon}
              subtitle={subtitle}
              onPress={onPress}
            />
          ),
        )}
      </Row>
      {picker.isDenied && <DeniedCameraRollCard onPickFromFiles={picker.pickFromFiles} />}
    </>
  );
}
