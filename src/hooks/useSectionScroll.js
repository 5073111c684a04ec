import { useEffect, useRef, useState } from 'react';

/**
 * Scrolls a ScrollBody to a named section. Give it `scrollRef`, its one child `contentProps`, and
 * each section `getSectionProps(name)`.
 */
export function useSectionScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const [viewsByName] = useState(() => new Map());
  const [request, setRequest] = useState(null);

  // In an effect, so that the section is measured after the render that requested it.
  useEffect(() => {
    viewsByName
      .get(request?.name)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }, [request, viewsByName]);

  return {
    scrollRef,
    // Android removes a collapsable view, which then cannot be measured.
    contentProps: { ref: contentRef, collapsable: false },
    getSectionProps: (name) => ({
      ref: (view) => void viewsByName.set(name, view),
      collapsable: false,
    }),
    scrollToSection: (name) => setRequest({ name }),
  };
}
