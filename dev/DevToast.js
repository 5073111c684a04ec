// Stands in for the native toast, which neither a browser nor Expo Go has.
import { useSyncExternalStore } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const DURATION_MS = 2000;
let message = null;
let timer;
let notifyListener;

function setMessage(text) {
  message = text;
  notifyListener?.();
}

export function showToast(text) {
  clearTimeout(timer);
  timer = setTimeout(() => setMessage(null), DURATION_MS);
  setMessage(text);
}

function subscribeToMessage(listener) {
  notifyListener = listener;
  return () => (notifyListener = undefined);
}

export function DevToast() {
  const text = useSyncExternalStore(subscribeToMessage, () => message);
  return (
    text && (
      <View style={styles.overlay}>
        <View role="status" style={styles.toast}>
          <Text style={styles.text}>{text}</Text>
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 130,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '85%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 20,
    backgroundColor: '#334155',
  },
  text: { color: '#ffffff', fontSize: 14 },
});
