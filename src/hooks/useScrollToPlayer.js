import { useRef } from 'react';

/** Returns `[scrollRef, scrollToPlayer]` for a ScrollBody that has its player at the top. */
export function useScrollToPlayer() {
  const scrollRef = useRef(null);
  return [scrollRef, () => scrollRef.current?.scrollTo({ y: 0 })];
}
