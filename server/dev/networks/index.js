export function createNetworkStandIns() {
  return {};
}
