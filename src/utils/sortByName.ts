import type { Locale } from '../store/preferences';

/** Returns a copy in the alphabetical order of `locale`: Uzbek ends with Oʻ, Gʻ, Sh and Ch. */
export function sortByName<Item>(
  items: readonly Item[],
  getName: (item: Item) => string,
  locale: Locale,
): Item[] {
  const { compare } = new Intl.Collator(locale);
  return [...items].sort((first, second) =>
    compare(getName(first), getName(second)),
  );
}
