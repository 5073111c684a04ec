import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { startTelemetryScheduler } from '../store/telemetryScheduler';

export function useLocalTelemetry() {
  const store = useStore();
  useEffect(() => startTelemetryScheduler(store), [store]);
}
