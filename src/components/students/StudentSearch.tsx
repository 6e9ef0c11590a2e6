import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../EmptyState';
import { SearchField, type SearchFieldProps } from '../SearchField';

const MIN_SEARCHABLE_COUNT = 40;

export interface StudentSearchFieldProps extends Omit<
  SearchFieldProps,
  'label'
> {
  studentCount: number;
}

/** Renders nothing while `value` is empty and `studentCount` is below `MIN_SEARCHABLE_COUNT`. */
export function StudentSearchField({
  studentCount,
  ...props
}: StudentSearchFieldProps): ReactElement | null {
  const { t } = useTranslation();
  if (studentCount < MIN_SEARCHABLE_COUNT && !props.value) {
    return null;
  }
  return <SearchField label={t('students.search')} {...props} />;
}

export function NoMatchingStudents(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon={SearchX} title={t('chat.search.emptyTitle')} />;
}
