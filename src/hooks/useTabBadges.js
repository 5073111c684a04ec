/** Returns the number of waiting items by tab name. */
export function useTabBadges() {
  return {};
}
