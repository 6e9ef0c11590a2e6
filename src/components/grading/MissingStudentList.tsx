import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateGrading } from '../../hooks/queries/submissions';
import { useLocale } from '../../i18n';
import { formatPersonName } from '../../i18n/format';
import { sortByName } from '../../utils/sortByName';
import { matchesQuery } from '../../utils/text';
import { Avatar } from '../Avatar';
import { CardSegment } from '../Card';
import { EmptyState } from '../EmptyState';
import { IconButton } from '../IconButton';
import { ListRow } from '../ListRow';
import { ScreenList } from '../ScreenList';
import { NoMatchingStudents } from '../students/StudentSearch';
import { NoStudents } from './NoStudents';
import type { ResultsListProps } from './SubmissionList';

/** The active students who have not submitted. */
export function MissingStudentList({
  results,
  header,
  searchText,
}: ResultsListProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const students = useMemo(
    () =>
      sortByName(results.missingStudents, formatPersonName, locale).filter(
        student => matchesQuery(formatPersonName(student), searchText),
      ),
    [results.missingStudents, locale, searchText],
  );

  function renderEmptyState(): ReactElement {
    if (results.missingStudents.length > 0) {
      return <NoMatchingStudents />;
    }
    if (results.studentCount === 0) {
      return <NoStudents courseId={results.test.courseId} />;
    }
    return <EmptyState icon={CheckCheck} title={t('grading.missing.none')} />;
  }

  return (
    <ScreenList
      data={students}
      keyExtractor={student => student.id}
      onRefresh={invalidateGrading}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={students.length}>
          <ListRow
            leading={<Avatar person={item} />}
            title={formatPersonName(item)}
            subtitle={t(
              item.hasOpenAttempt
                ? 'grading.missing.started'
                : 'grading.missing.notStarted',
            )}
            trailing={
              <IconButton
                icon={MessageCircle}
                variant="plain"
                label={t('grading.missing.write', {
                  name: formatPersonName(item),
                })}
                onPress={() =>
                  navigation.navigate('Conversation', { studentId: item.id })
                }
              />
            }
          />
        </CardSegment>
      )}
    />
  );
}
