import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/selectors/sync';
import { deleteRecord } from '../store/thunks/edits';
import { sendPostIntent } from '../store/thunks/posts';
import { formatNetworkList } from '../utils/postFormat';
import { useAction } from './useAction';
import { useDialogs } from './useDialogs';

/** The crew's actions on `post`. Each shows its own errors, and asks first where it must. */
export function usePostActions(post) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { askConfirmation } = useDialogs();
  const offlineWarning = useSelector(selectIsOnline)
    ? ''
    : ' You are offline, so it can still go out until your phone reconnects.';

  const [sendIntent] = useAction(async (type, { confirmation, ...fields } = {}) => {
    if (!confirmation || (await askConfirmation(confirmation))) {
      await dispatch(sendPostIntent(post, type, fields));
    }
  });

  const [deletePost] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this post?',
      message: 'Its caption and history are deleted for the whole team. The media stays.',
      confirmLabel: 'Delete post',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecord('post', post.id));
      navigation.goBack();
    }
  });

  const [editFailedPost] = useAction(async () => {
    await dispatch(sendPostIntent(post, 'withdraw'));
    navigation.navigate('PostComposer', { postId: post.id });
  });

  // Before approval the state machine refuses this, so there is nothing to confirm.
  function publishNow() {
    const confirmation = post.state !== 'awaiting_approval' && {
      title: 'Publish now?',
      message: `The post goes out on ${formatNetworkList(post.networks)}.`,
      icon: 'paper-plane-outline',
      confirmLabel: 'Publish',
    };
    return sendIntent('schedule', { confirmation });
  }

  return {
    deletePost,
    editFailedPost,
    editPost: () => navigation.navigate('PostComposer', { postId: post.id }),
    duplicatePost: (networks = post.networks) =>
      navigation.navigate('PostComposer', { sourcePostId: post.id, networks: networks.join() }),
    retryPost: () => sendIntent('retry'),
    confirmLive: (network) => sendIntent('confirmLive', { network }),
    confirmMissing: (network) =>
      sendIntent('confirmMissing', {
        network,
        confirmation: {
          title: `Is it really not on ${formatNetworkList([network])}?`,
          message: 'A retry will then send it again. If it is there after all, it appears twice.',
          confirmLabel: 'It isn’t there',
        },
      }),
    publishNow,
    stopPost: () =>
      sendIntent('stop', {
        confirmation: {
          title: 'Stop publishing?',
          message: `It goes to no further network, and stays on those that already have it.${offlineWarning}`,
          confirmLabel: 'Stop',
          isDestructive: true,
        },
      }),
    withdrawPost: () =>
      sendIntent('withdraw', {
        confirmation: {
          title: 'Withdraw this post?',
          message: `It becomes a draft again.${offlineWarning}`,
          confirmLabel: 'Withdraw post',
          isDestructive: true,
        },
      }),
    skipNetworks: (networks) =>
      sendIntent('skip', {
        confirmation: {
          title: `Skip ${formatNetworkList(networks)}?`,
          message: 'The post counts as published on the networks that it reached.',
          confirmLabel: 'Skip',
        },
      }),
  };
}
