import { useState, useSyncExternalStore } from 'react';

function createCursor(initialM) {
  const listeners = new Set();
  let distanceM = initialM;
  return {
    getDistanceM: () => distanceM,
    moveTo(nextM) {
      distanceM = nextM;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/**
 * Returns a distance that a map and its charts share. It lives outside React state, so that moving
 * it renders only the small components that call useCursorDistanceM.
 */
export function useCursor(initialM = 0) {
  return useState(() => createCursor(initialM))[0];
}

export function useCursorDistanceM(cursor) {
  return useSyncExternalStore(cursor.subscribe, cursor.getDistanceM);
}
