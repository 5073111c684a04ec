import { zodResolver } from '@hookform/resolvers/zod';
import { getEntity } from '@outlap/domain/entities';
import { getEventStatus } from '@outlap/domain/schedule';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';
import {
  Button,
  FirstSyncGate,
  FormField,
  ListGroup,
  Screen,
  ScrollBody,
  SwitchRow,
  Text,
} from '../../components/common';
import { FileSourceButtons } from '../../components/media/FileSourceButtons';
import { PickedFileList } from '../../components/media/PickedFileList';
import { ProcessingOptions } from '../../components/media/ProcessingOptions';
import { SessionLinkFields } from '../../components/media/SessionLinkFields';
import { WaitingNotice } from '../../components/media/WaitingNotice';
import { useAction } from '../../hooks/useAction';
import { useBackgroundRefresh } from '../../hooks/useBackgroundRefresh';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMediaPicker } from '../../hooks/useMediaPicker';
import { useNow } from '../../hooks/useNow';
import { useRecord, useRecords } from '../../hooks/useRecords';
import {
  canJoinFiles,
  createAssetName,
  detectFileKind,
  findFileError,
  sumFileBytes,
} from '../../services/media/pickedFiles';
import { selectMaxFileBytes } from '../../store/selectors/media';
import {
  assertStorageAvailable,
  refreshMediaLimits,
  uploadAsset,
} from '../../store/thunks/mediaUploads';
import { formatBytes, formatCount, joinParts } from '../../utils/format';

const { fields, defaults } = getEntity('mediaAsset');
// An empty name stands for the file's name.
const formSchema = z.looseObject({
  name: z
    .string()
    .trim()
    .pipe(fields.name.or(z.literal(''))),
});

const DEFAULT_VALUES = {
  name: '',
  isJoined: false,
  link: null,
  options: {
    watermark: defaults.watermark,
    trimSilence: defaults.trimSilence,
    split: defaults.split,
  },
};

/** Media belongs to the given session, or else to the event that is running today. */
function useDefaultLink(sessionId) {
  const now = useNow();
  const session = useRecord('session', sessionId);
  const liveEvent = useRecords('event').find((event) => getEventStatus(event, now) === 'live');
  return { eventId: session?.eventId ?? liveEvent?.id ?? null, sessionId: session?.id ?? null };
}

export function MediaUploadScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const maxFileBytes = useSelector(selectMaxFileBytes);
  const defaultLink = useDefaultLink(route.params?.sessionId);
  const [files, setFiles] = useState([]);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const values = useWatch({ control });
  const allowLeaving = useLeaveGuard(files.length > 0);
  const picker = useMediaPicker('media', (pickedFiles) =>
    setFiles([
      ...files,
      ...pickedFiles.filter(({ uri }) => !files.some((file) => file.uri === uri)),
    ]),
  );
  useBackgroundRefresh(refreshMediaLimits);

  const link = values.link ?? defaultLink;
  const isJoined = values.isJoined && canJoinFiles(files);
  const fileGroups = isJoined ? [files] : files.map((file) => [file]);
  const validFiles = files.filter((file) => !findFileError(file, maxFileBytes));
  const invalidFileCount = files.length - validFiles.length;
  const kinds = files.map(detectFileKind).filter(Boolean);

  const [uploadFiles, isUploading] = useAction(async ({ name, options }) => {
    await dispatch(assertStorageAvailable(files));
    for (const group of fileGroups) {
      const assetName = (fileGroups.length === 1 && name) || createAssetName(group[0]);
      await dispatch(uploadAsset(group, { ...options, ...link, name: assetName }));
      // If a later file fails, trying again must not repeat this one.
      setFiles((remainingFiles) => remainingFiles.filter((file) => !group.includes(file)));
    }
    allowLeaving();
    navigation.goBack();
  });

  const buttonProps =
    invalidFileCount > 0
      ? {
          label: `Remove ${formatCount(invalidFileCount, 'file')} to continue`,
          variant: 'danger',
          onPress: () => setFiles(validFiles),
        }
      : {
          label: joinParts(
            `Upload ${formatCount(files.length, 'file')}`,
            formatBytes(sumFileBytes(files)),
          ),
          onPress: () => handleSubmit((submittedValues) => uploadFiles(submittedValues))(),
        };
  const footer = files.length > 0 && <Button isFlexible isLoading={isUploading} {...buttonProps} />;

  return (
    <Screen title="Upload media" footer={footer}>
      <FirstSyncGate>
        <ScrollBody>
          <WaitingNotice message="Your files wait safely on this phone until then." />
          {files.length > 0 && (
            <PickedFileList
              files={files}
              maxFileBytes={maxFileBytes}
              isJoined={isJoined}
              onChange={setFiles}
            />
          )}
          <FileSourceButtons picker={picker} isCompact={files.length > 0} />
          {files.length === 0 && (
            <Text variant="secondary" color="textMuted">
              Up to {formatBytes(maxFileBytes)} a file. If the camera split a race into chapters,
              pick them all and join them into one video.
            </Text>
          )}
          {canJoinFiles(files) && (
            <ListGroup>
              <SwitchRow
                title="Join into one"
                subtitle="In the order above, for a recording in chapters"
                value={isJoined}
                onChange={(isOn) => setValue('isJoined', isOn)}
              />
            </ListGroup>
          )}
          {fileGroups.length === 1 && (
            <FormField
              control={control}
              name="name"
              label="Name"
              placeholder={createAssetName(files[0])}
              returnKeyType="done"
            />
          )}
          {kinds.length > 0 && (
            <>
              <SessionLinkFields value={link} onChange={(value) => setValue('link', value)} />
              <FormField
                control={control}
                name="options"
                component={ProcessingOptions}
                kinds={kinds}
              />
            </>
          )}
        </ScrollBody>
      </FirstSyncGate>
    </Screen>
  );
}
