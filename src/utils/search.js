const COMBINING_MARKS = /[\u0300-\u036f]/g;

const normalizeText = (text) => text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesSearch(text, query) {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
