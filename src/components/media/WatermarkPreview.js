import { calculateLogoRectangle } from '@outlap/domain/media';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { CORNER_LABELS } from '../../config/mediaLabels';
import { createUseStyles, RADII } from '../../theme';
import { TrackScene } from './TrackScene';

const FRAMES = { wide: { width: 1920, height: 1080 }, tall: { width: 1080, height: 1920 } };

const toPercent = (length, frameLength) => `${(100 * length) / frameLength}%`;

function PreviewFrame({ frame, settings, logoUri, logoSize, onLogoLoad }) {
  const styles = useStyles();
  const aspectRatio = frame.width / frame.height;
  const rectangle = calculateLogoRectangle(frame, {
    ...settings,
    logoWidth: logoSize.width,
    logoHeight: logoSize.height,
  });
  const logoStyle = {
    position: 'absolute',
    left: toPercent(rectangle.left, frame.width),
    top: toPercent(rectangle.top, frame.height),
    width: toPercent(rectangle.width, frame.width),
    height: toPercent(rectangle.height, frame.height),
    opacity: settings.opacityPercent / 100,
  };
  return (
    <View style={[styles.frame, { flex: aspectRatio, aspectRatio }]}>
      <TrackScene />
      {logoUri && (
        <Image
          source={{ uri: logoUri }}
          alt=""
          contentFit="fill"
          onLoad={onLogoLoad}
          style={logoStyle}
        />
      )}
    </View>
  );
}

/** Shows the logo on a wide and a tall video, with the geometry that the server renders. */
export function WatermarkPreview({ settings, logoUri }) {
  const styles = useStyles();
  const [logoSize, setLogoSize] = useState({ width: 1, height: 1 });
  const label = logoUri
    ? `Preview: logo ${CORNER_LABELS[settings.corner].toLowerCase()}, ${settings.opacityPercent}% opaque`
    : 'Preview without a logo';

  return (
    <View accessible role="img" aria-label={label} style={styles.frames}>
      {Object.entries(FRAMES).map(([name, frame]) => (
        <PreviewFrame
          key={name}
          frame={frame}
          settings={settings}
          logoUri={logoUri}
          logoSize={logoSize}
          onLogoLoad={({ source }) => setLogoSize({ width: source.width, height: source.height })}
        />
      ))}
    </View>
  );
}

const useStyles = createUseStyles(() => ({
  frames: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  frame: { overflow: 'hidden', borderRadius: RADII.small },
}));
