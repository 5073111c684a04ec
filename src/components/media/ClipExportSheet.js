import {
  calculateCrop,
  CLIP_FRAMINGS,
  getMarkerSourceRange,
  MAX_CLIP_DURATION_MS,
} from '@outlap/domain/media';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { FRAMING_LABELS, getMarkerName } from '../../config/mediaLabels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { exportClip } from '../../store/thunks/mediaAssets';
import { createUseStyles, RADII, SPACING } from '../../theme';
import { formatDuration, joinParts } from '../../utils/format';
import { Button, ListGroup, Notice, Row, Sheet, Text, Touchable } from '../common';
import { AssetThumbnail } from './AssetThumbnail';
import { WatermarkRow } from './ProcessingOptions';
import { WaitingNotice } from './WaitingNotice';

const PREVIEW_SIZE = 72;
const MIN_REPORTED_MISSING_MS = 1000;
const DEFAULT_FRAME = { width: 1920, height: 1080 };

function FramingOption({ asset, framing, isSelected, onSelect }) {
  const styles = useStyles();
  const crop = calculateCrop(asset.source ?? DEFAULT_FRAME, framing);
  const aspectRatio = crop.width / crop.height;
  return (
    <Touchable
      hasHaptics
      role="radio"
      label={FRAMING_LABELS[framing]}
      aria-checked={isSelected}
      onPress={() => onSelect(framing)}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.preview}>
        <AssetThumbnail
          asset={asset}
          tag={null}
          aspectRatio={aspectRatio}
          style={{ width: PREVIEW_SIZE * Math.min(1, aspectRatio), borderRadius: RADII.small }}
        />
      </View>
      <Text variant="secondaryStrong" color={isSelected ? 'primary' : 'text'} align="center">
        {FRAMING_LABELS[framing]}
      </Text>
    </Touchable>
  );
}

function findExportErrorCode(asset, { inMs, outMs }) {
  if (outMs - inMs > MAX_CLIP_DURATION_MS) {
    return 'clip_too_long';
  }
  return asset.isUploaded ? undefined : 'media_not_uploaded';
}

/** Exports a `marker` that lies in `asset` as a new asset. */
export function ClipExportSheet({ asset, marker, onClose }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useAdapters();
  const [framing, setFraming] = useState('original');
  const [watermark, setWatermark] = useState(true);
  const range = getMarkerSourceRange(marker, asset);

  const [exportMarker, isExporting] = useAction(async ({ shouldCompose }) => {
    const name = marker.label || joinParts('Clip', asset.name.slice(0, 100));
    const clip = { assetId: asset.id, ...range, framing };
    const assetId = await dispatch(exportClip({ name, watermark, clip }));
    onClose();
    if (shouldCompose) {
      navigation.navigate('PostComposer', { assetId });
    } else {
      showToast('Clip added to the library');
    }
  });

  if (!range) {
    return null;
  }
  const errorCode = findExportErrorCode(asset, range);
  const missingMs = marker.outMs - marker.inMs - (range.outMs - range.inMs);
  const buttonProps = { isFlexible: true, disabled: isExporting || Boolean(errorCode) };

  return (
    <Sheet
      isOpen
      title="Export clip"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Export only"
            variant="secondary"
            onPress={() => exportMarker({ shouldCompose: false })}
            {...buttonProps}
          />
          <Button
            label="Export and post"
            onPress={() => exportMarker({ shouldCompose: true })}
            {...buttonProps}
          />
        </>
      }
    >
      <Text color="textMuted">
        {joinParts(getMarkerName(marker), formatDuration((range.outMs - range.inMs) / 1000))}
      </Text>
      {missingMs >= MIN_REPORTED_MISSING_MS && (
        <Notice
          tone="warning"
          message={`${formatDuration(missingMs / 1000)} of this clip is outside the video, and is left out.`}
        />
      )}
      <Row role="radiogroup" aria-label="Framing" align="stretch">
        {CLIP_FRAMINGS.map((option) => (
          <FramingOption
            key={option}
            asset={asset}
            framing={option}
            isSelected={option === framing}
            onSelect={setFraming}
          />
        ))}
      </Row>
      <ListGroup>
        <WatermarkRow value={watermark} onChange={setWatermark} onLeave={onClose} />
      </ListGroup>
      {errorCode ? (
        <Notice tone="warning" message={getErrorMessage({ code: errorCode })} />
      ) : (
        <WaitingNotice />
      )}
    </Sheet>
  );
}

const useStyles = createUseStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
  selectedOption: { borderColor: colors.action, backgroundColor: colors.primaryTint },
  preview: { height: PREVIEW_SIZE, justifyContent: 'center' },
}));
