/** Lowercases `text` and removes accents, so that "cafe" matches "Café". */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose search text contains every word of `query`. */
export function filterByQuery<T>(
  items: readonly T[],
  query: string,
  getSearchText: (item: T) => string
): readonly T[] {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const searchText = normalizeSearchText(getSearchText(item));
    return words.every((word) => searchText.includes(word));
  });
}

/** Joins the non-empty parts of a caption: "Seattle · Mar 5 – 7". */
export function joinDetails(parts: readonly (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [name.trim()];
  return words
    .slice(0, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts of an accessibility label. */
export function joinLabel(parts: readonly (string | undefined | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Names that differ only in case, spacing or Unicode form have the same key. */
export function toNameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Maps full-width, Arabic-Indic and Persian keypad input to ASCII. */
export function normalizeDigits(text: string): string {
  // Both digit ranges start at a multiple of 16, so the remainder is the digit's value.
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
}
