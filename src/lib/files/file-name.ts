const MAX_SLUG_LENGTH = 50;

/** `Harbor City Comic Con` becomes `harbor-city-comic-con`. Letters of any script are kept. */
export function toFileSlug(name: string): string {
  const slug = [...name.toLowerCase()]
    .slice(0, MAX_SLUG_LENGTH)
    .join('')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.join('-');
  return slug ?? 'showbound';
}
