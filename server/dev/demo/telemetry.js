export async function seedTelemetry() {}
