export function createModelStandIn() {
  return {};
}
