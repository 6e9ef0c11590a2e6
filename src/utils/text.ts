/** Folds case, spacing and the many forms of the Uzbek apostrophe, for comparing typed text. */
export function foldText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ʻʼ‘’'`´]/g, '')
    .replace(/ё/g, 'е')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns whether `text` contains every word of `query`. */
export function matchesQuery(text: string, query: string): boolean {
  if (query === '') {
    return true;
  }
  const foldedText = foldText(text);
  return foldText(query)
    .split(' ')
    .every(word => foldedText.includes(word));
}

/** Returns the first letter or digit of each of the first two words. */
export function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}

/** Parses a non-negative number with up to two decimals after a point or a comma. */
export function parseDecimal(text: string): number | null {
  const normalized = text.trim().replace(',', '.');
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalized)
    ? Number(normalized)
    : null;
}

/** The inverse of `parseDecimal`. */
export function formatDecimalInput(value: number): string {
  return String(Number(value.toFixed(2))).replace('.', ',');
}
