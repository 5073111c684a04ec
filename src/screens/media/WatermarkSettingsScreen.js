import {
  WATERMARK_CORNERS,
  WATERMARK_OPACITY_PERCENT,
  WATERMARK_SIZE_PERCENT,
} from '@outlap/domain/media';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Card,
  Chip,
  Column,
  Divider,
  FirstSyncGate,
  Notice,
  Row,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
} from '../../components/common';
import { FileSourceButtons } from '../../components/media/FileSourceButtons';
import { StepperRow } from '../../components/media/StepperRow';
import { WatermarkPreview } from '../../components/media/WatermarkPreview';
import { WAITING_FOR_CONNECTION } from '../../config/labels';
import { CORNER_LABELS } from '../../config/mediaLabels';
import { getErrorMessage } from '../../config/messages';
import { useAction } from '../../hooks/useAction';
import { useAdapters } from '../../hooks/useAdapters';
import { useDialogs } from '../../hooks/useDialogs';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { useSignedInMember } from '../../hooks/useMember';
import { useQueuedFileUri } from '../../hooks/useQueuedFileUri';
import { useTeamLogo } from '../../hooks/useTeamLogo';
import { selectLogoUpload, selectWatermarkSettings } from '../../store/selectors/media';
import { selectIsOnline } from '../../store/selectors/sync';
import { createRecord, updateRecord } from '../../store/thunks/edits';
import { removeLogo, uploadLogo } from '../../store/thunks/mediaUploads';
import { cancelUpload } from '../../store/thunks/uploads';

const formatPercent = (value) => `${value}%`;

function LogoUploadNotice({ upload }) {
  const isOnline = useSelector(selectIsOnline);
  if (upload.status === 'failed') {
    return (
      <Notice
        tone="danger"
        title="This logo wasn’t accepted"
        message={getErrorMessage(upload.error)}
      />
    );
  }
  const title = isOnline ? 'Uploading the logo' : WAITING_FOR_CONNECTION;
  return (
    <Notice
      tone={isOnline ? 'primary' : 'neutral'}
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      title={upload.status === 'paused' ? 'Upload paused' : title}
      message="The new logo applies once it has reached the server."
    />
  );
}

function PlacementCard({ settings, onChange }) {
  return (
    <Card>
      <Column role="radiogroup" aria-label="Corner">
        {[WATERMARK_CORNERS.slice(0, 2), WATERMARK_CORNERS.slice(2)].map((corners) => (
          <Row key={corners[0]}>
            {corners.map((corner) => (
              <Column key={corner} isFlexible>
                <Chip
                  label={CORNER_LABELS[corner]}
                  isSelected={corner === settings.corner}
                  onPress={() => onChange({ corner })}
                />
              </Column>
            ))}
          </Row>
        ))}
      </Column>
      <Divider />
      <StepperRow
        label="Size"
        range={WATERMARK_SIZE_PERCENT}
        step={2}
        value={settings.sizePercent}
        formatValue={formatPercent}
        onChange={(sizePercent) => onChange({ sizePercent })}
      />
      <StepperRow
        label="Opacity"
        range={WATERMARK_OPACITY_PERCENT}
        step={10}
        value={settings.opacityPercent}
        formatValue={formatPercent}
        onChange={(opacityPercent) => onChange({ opacityPercent })}
      />
    </Card>
  );
}

export function WatermarkSettingsScreen() {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const { teamId } = useSignedInMember();
  const savedSettings = useSelector(selectWatermarkSettings);
  const upload = useSelector(selectLogoUpload);
  const queuedLogoUri = useQueuedFileUri(upload?.status === 'failed' ? undefined : upload);
  const savedLogoUri = useTeamLogo();
  const picker = useMediaPicker('logo', ([file]) => dispatch(uploadLogo(file)));
  const [changes, setChanges] = useState({});
  const settings = { ...savedSettings, ...changes };
  const hasChanges = Object.keys(changes).some((field) => changes[field] !== savedSettings[field]);
  const hasLogo = savedSettings.logoId !== null || Boolean(queuedLogoUri);
  useLeaveGuard(hasChanges);

  const [saveSettings, isSaving] = useAction(async () => {
    await dispatch(
      savedSettings.id
        ? updateRecord('watermarkSettings', teamId, changes)
        : createRecord('watermarkSettings', changes, teamId),
    );
    setChanges({});
    showToast('Logo placement saved');
  });

  const [discardUpload] = useAction(() => dispatch(cancelUpload(upload.id)));
  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Remove the team logo?',
      message: 'New videos and photos will have no watermark. Existing results keep theirs.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(removeLogo());
    }
  });

  return (
    <Screen
      title="Team logo"
      subtitle="Watermark"
      footer={
        hasLogo && (
          <Button
            label="Save"
            isFlexible
            isLoading={isSaving}
            disabled={!hasChanges}
            onPress={saveSettings}
          />
        )
      }
    >
      <FirstSyncGate>
        <ScrollBody>
          <WatermarkPreview settings={settings} logoUri={queuedLogoUri ?? savedLogoUri} />
          {upload && <LogoUploadNotice upload={upload} />}
          {!hasLogo && !upload && (
            <Notice
              tone="warning"
              title="No team logo yet"
              message="Videos and photos have no watermark until you add one."
            />
          )}
          {hasLogo && (
            <PlacementCard
              settings={settings}
              onChange={(values) => setChanges({ ...changes, ...values })}
            />
          )}
          <SectionLabel label={hasLogo ? 'Replace the logo' : 'Add a logo'} icon="ribbon-outline" />
          <FileSourceButtons picker={picker} isCompact />
          <Text variant="secondary" color="textMuted">
            A PNG with a transparent background looks best. Changes apply to what is processed from
            now on.
          </Text>
          {upload && (
            <Button
              label="Discard this upload"
              variant="tinted"
              isCompact
              onPress={discardUpload}
            />
          )}
          {savedSettings.logoId && !upload && (
            <Button label="Remove logo" variant="danger" isCompact onPress={confirmRemoval} />
          )}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
