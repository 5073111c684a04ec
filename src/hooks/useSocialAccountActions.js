import { NETWORK_LABELS } from '@outlap/domain/networks';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  completeSocialLink,
  refreshSocialAccount,
  unlinkSocialAccount,
} from '../services/api/networks';
import { authorizeNetwork, changeSocialAccount } from '../store/thunks/socialAccounts';
import { formatCount } from '../utils/format';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';
import { useDialogs } from './useDialogs';
import { useRecords } from './useRecords';

const WAITING_POST_STATES = ['awaiting_approval', 'scheduled', 'publishing'];

/** The actions on one network's `account`. `pendingLink` is set while the user chooses an account. */
export function useSocialAccountActions(network, account) {
  const dispatch = useDispatch();
  const { showToast } = useAdapters();
  const { askConfirmation } = useDialogs();
  const [pendingLink, setPendingLink] = useState();
  const label = NETWORK_LABELS[network];
  const waitingPosts = useRecords('post').filter(
    (post) => WAITING_POST_STATES.includes(post.state) && post.networks.includes(network),
  );

  async function completeLink(link, remoteId) {
    await dispatch(changeSocialAccount(completeSocialLink, link.id, remoteId));
    setPendingLink(undefined);
    showToast(`${label} linked`);
  }

  const [linkAccount, isAuthorizing] = useAction(async () => {
    const newLink = await dispatch(authorizeNetwork(network));
    const [onlyChoice] = newLink?.choices.length === 1 ? newLink.choices : [];
    const isReplacement = account && account.remoteId !== onlyChoice?.remoteId;
    if (onlyChoice && !onlyChoice.unavailableReason && !isReplacement) {
      await completeLink(newLink, onlyChoice.remoteId);
    } else {
      setPendingLink(newLink);
    }
  });

  const [chooseAccount, isChoosing] = useAction((remoteId) => completeLink(pendingLink, remoteId));

  const [checkAccount, isChecking] = useAction(async () => {
    await dispatch(changeSocialAccount(refreshSocialAccount, account.id));
    showToast(`The ${label} link works`);
  });

  const [removeAccount, isUnlinking] = useAction(async () => {
    await dispatch(changeSocialAccount(unlinkSocialAccount, account.id));
    showToast(`${label} unlinked`);
  });

  async function unlinkAccount() {
    const consequence =
      waitingPosts.length > 0
        ? `${formatCount(waitingPosts.length, 'waiting post')} can’t go out on ${label} until you link an account again.`
        : 'Outlap will no longer be able to post there.';
    const isConfirmed = await askConfirmation({
      title: `Unlink ${account.displayName}?`,
      message: `${consequence} Published posts stay on ${label}.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeAccount();
    }
  }

  return {
    linkAccount,
    chooseAccount,
    checkAccount,
    unlinkAccount,
    cancelLink: () => setPendingLink(undefined),
    pendingLink,
    waitingPosts,
    isBusy: isAuthorizing || isChoosing || isChecking || isUnlinking,
  };
}
