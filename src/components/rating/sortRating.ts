import type { RatingRow } from '../../hooks/queries/rating';
import { formatPersonName } from '../../i18n/format';
import type { Locale } from '../../store/preferences';
import { sortByName } from '../../utils/sortByName';

export type RatingColumn = 'rank' | 'student' | 'totalPoints' | 'averageGrade';

export interface RatingSort {
  column: RatingColumn;
  isDescending: boolean;
}

export const INITIAL_SORT: RatingSort = {
  column: 'totalPoints',
  isDescending: true,
};

/** Reverses the current column. Another column starts with its best value, or with A. */
export function toggleSort(sort: RatingSort, column: RatingColumn): RatingSort {
  const isHigherBetter = column === 'totalPoints' || column === 'averageGrade';
  return {
    column,
    isDescending: column === sort.column ? !sort.isDescending : isHigherBetter,
  };
}

/** Equal values are in name order. Students without a grade come last in both directions. */
export function sortRating(
  rows: RatingRow[],
  { column, isDescending }: RatingSort,
  locale: Locale,
): RatingRow[] {
  const rowsByName = sortByName(
    rows,
    row => formatPersonName(row.student),
    locale,
  );
  if (column === 'student') {
    return isDescending ? rowsByName.reverse() : rowsByName;
  }
  const getSortKey = ({ [column]: value }: RatingRow): number =>
    value === null ? Number.MAX_VALUE : value * (isDescending ? -1 : 1);
  return rowsByName.sort(
    (first, second) => getSortKey(first) - getSortKey(second),
  );
}
