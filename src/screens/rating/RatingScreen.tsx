import Share from 'lucide-react-native/icons/share';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { DistributionChart } from '../../components/rating/DistributionChart';
import {
  RatingTableHeader,
  RatingTableRow,
} from '../../components/rating/RatingTable';
import {
  INITIAL_SORT,
  sortRating,
  toggleSort,
} from '../../components/rating/sortRating';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SkeletonBlock, SkeletonRows } from '../../components/Skeleton';
import {
  NoMatchingStudents,
  StudentSearchField,
} from '../../components/students/StudentSearch';
import { useRatingQuery } from '../../hooks/queries/rating';
import { useRatingExport } from '../../hooks/rating/useRatingExport';
import { useLocale } from '../../i18n';
import { formatPersonName } from '../../i18n/format';
import type { CourseTabProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';
import { radius, spacing } from '../../theme';
import { matchesQuery } from '../../utils/text';

export function RatingScreen({
  navigation,
  route,
}: CourseTabProps<'Rating'>): ReactElement {
  const { courseId } = route.params;
  const { t } = useTranslation();
  const locale = useLocale();
  const query = useRatingQuery(courseId);
  const ratingExport = useRatingExport(courseId);
  const [sort, setSort] = useState(INITIAL_SORT);
  const [searchText, setSearchText] = useState('');
  const rows = useMemo(
    () => sortRating(query.data?.items ?? [], sort, locale),
    [query.data, sort, locale],
  );
  const matchingRows = useMemo(
    () =>
      rows.filter(({ student }) =>
        matchesQuery(formatPersonName(student), searchText),
      ),
    [rows, searchText],
  );
  const segmentCount = matchingRows.length + 1;

  return (
    <CourseTabFrame
      courseId={courseId}
      action={
        rows.length > 0 ? (
          <IconButton
            icon={Share}
            label={t('rating.export')}
            isDisabled={ratingExport.isPending}
            onPress={requireOnline(() => ratingExport.mutate())}
          />
        ) : undefined
      }
    >
      <QueryView
        query={query}
        errorTitle={t('rating.loadFailed')}
        skeleton={
          <>
            <SkeletonBlock height={176} cornerRadius={radius.card} />
            <SkeletonRows />
          </>
        }
      >
        {rating =>
          rows.length === 0 ? (
            <ScreenScroll onRefresh={query.refetch}>
              <EmptyState
                icon={Trophy}
                title={t('rating.empty.title')}
                message={t('rating.empty.message')}
              >
                <Button
                  icon={UserPlus}
                  label={t('students.invite')}
                  onPress={() => navigation.navigate('Invite', { courseId })}
                />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <ScreenList
              data={matchingRows}
              keyExtractor={row => row.student.id}
              onRefresh={query.refetch}
              ListHeaderComponentStyle={styles.header}
              ListHeaderComponent={
                <>
                  <StudentSearchField
                    studentCount={rows.length}
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                  {searchText === '' && <DistributionChart rating={rating} />}
                  <CardSegment index={0} count={segmentCount}>
                    <RatingTableHeader
                      sort={sort}
                      onPressColumn={column =>
                        setSort(toggleSort(sort, column))
                      }
                    />
                  </CardSegment>
                </>
              }
              ListEmptyComponent={<NoMatchingStudents />}
              renderItem={({ item, index }) => (
                <CardSegment index={index + 1} count={segmentCount}>
                  <RatingTableRow
                    row={item}
                    onPress={() =>
                      navigation.navigate('StudentResults', {
                        courseId,
                        studentId: item.student.id,
                      })
                    }
                  />
                </CardSegment>
              )}
            />
          )
        }
      </QueryView>
    </CourseTabFrame>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
