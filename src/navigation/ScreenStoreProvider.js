import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

/** Returns a view of `store` that keeps its last state while the screen is not focused. */
function createScreenStore(store, navigation) {
  let screenState = store.getState();

  function getState() {
    if (navigation.isFocused()) {
      screenState = store.getState();
    }
    return screenState;
  }

  function subscribe(listener) {
    function refreshState() {
      screenState = store.getState();
      listener();
    }
    const unsubscribers = [
      store.subscribe(() => navigation.isFocused() && listener()),
      navigation.addListener('focus', refreshState),
      // A back swipe reveals the screen before it gets the focus.
      navigation.addListener('transitionStart', refreshState),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { ...store, getState, subscribe };
}

/**
 * Covered screens and other tabs stay mounted. Without this provider, each of them would run its
 * selectors and render on every keystroke, save and sync.
 */
export function ScreenStoreProvider({ children }) {
  const store = useStore();
  const navigation = useNavigation();
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  return <Provider store={screenStore}>{children}</Provider>;
}
