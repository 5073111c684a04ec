import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { cancelProcessing, requestProcessing } from '../store/thunks/mediaAssets';
import { shareAsset } from '../store/thunks/mediaFiles';
import { deleteAsset, pauseAssetUploads, resumeAssetUploads } from '../store/thunks/mediaUploads';
import { useAction } from './useAction';
import { useDialogs } from './useDialogs';
import { useRecordsWhere } from './useRecords';

/** The actions of an asset's own screen. Deleting the asset leaves that screen. */
export function useAssetActions(asset) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { askConfirmation, showDialog } = useDialogs();
  const posts = useRecordsWhere('post', 'mediaAssetId', asset.id);

  async function deleteAfterConfirmation(dialog) {
    if (await askConfirmation({ ...dialog, isDestructive: true })) {
      await dispatch(deleteAsset(asset.id));
      navigation.goBack();
    }
  }

  async function explainPendingPost() {
    const post = posts.find(({ state }) => !['draft', 'published'].includes(state));
    const shouldOpenPost = await showDialog({
      title: 'A post is waiting to use this',
      message: 'Delete that post, or wait until it is published. Then this can be deleted.',
      icon: 'paper-plane-outline',
      actions: post ? [{ label: 'Open the post', value: true }] : [],
      cancelLabel: 'Close',
    });
    if (shouldOpenPost) {
      navigation.navigate('PostDetail', { postId: post.id });
    }
  }

  const [confirmDelete] = useAction(() =>
    asset.isInUse
      ? explainPendingPost()
      : deleteAfterConfirmation({
          title: `Delete “${asset.name}”?`,
          message:
            asset.kind === 'video'
              ? 'The original, its result and its clip markers are deleted for the whole team.'
              : 'The original and its result are deleted for the whole team.',
          confirmLabel: 'Delete',
        }),
  );
  const [confirmCancelUpload] = useAction(() =>
    deleteAfterConfirmation({
      title: 'Cancel this upload?',
      message: `“${asset.name}” leaves the library. The file that you picked stays on your phone.`,
      confirmLabel: 'Cancel upload',
      cancelLabel: 'Keep it',
    }),
  );
  const [pauseUpload] = useAction(() => dispatch(pauseAssetUploads(asset.id)));
  const [resumeUpload] = useAction(() => dispatch(resumeAssetUploads(asset.id)));
  const [startProcessing] = useAction(() => dispatch(requestProcessing(asset.id)));
  const [stopProcessing] = useAction(() => dispatch(cancelProcessing(asset.id)));
  const [shareResult, isSharing] = useAction(() => dispatch(shareAsset(asset)));

  return {
    confirmDelete,
    confirmCancelUpload,
    pauseUpload,
    resumeUpload,
    startProcessing,
    stopProcessing,
    shareResult,
    isSharing,
  };
}
