import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { useStore } from 'react-redux';
import { describeError, getErrorMessage } from '../config/messages';
import { selectRecordsWhere, selectSignedInMember } from '../store/selectors/records';
import { useDialogs } from './useDialogs';

function describeUpgradePrompt(state, error) {
  const prompt = { title: 'Upgrade your plan', icon: 'rocket-outline', tone: 'primary' };
  if (selectSignedInMember(state).role === 'owner') {
    const actions = [{ label: 'See plans', value: 'Subscription' }];
    return { ...prompt, message: getErrorMessage(error), actions, cancelLabel: 'Not now' };
  }
  const [owner] = selectRecordsWhere(state, 'member', 'role', 'owner');
  const message = `${getErrorMessage(error)} Ask ${owner?.displayName ?? 'the team’s owner'} to upgrade.`;
  return { ...prompt, message, cancelLabel: 'OK' };
}

/** Returns `showError(error)`. A tier limit becomes the upgrade prompt, and the form stays open. */
export function useShowError() {
  const { showDialog } = useDialogs();
  const navigation = useContext(NavigationContext);
  const store = useStore();

  return useCallback(
    async (error) => {
      if (error.code === 'session_closed') {
        return;
      }
      if (error.code === 'tier_limit') {
        const routeName = await showDialog(describeUpgradePrompt(store.getState(), error));
        return routeName && navigation.navigate(routeName);
      }
      if (!error.code) {
        console.error(error);
      }
      await showDialog({ ...describeError(error, 'That didn’t work'), cancelLabel: 'OK' });
    },
    [navigation, showDialog, store],
  );
}
