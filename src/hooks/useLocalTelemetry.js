export function useLocalTelemetry() {}
