import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CourseTabFrame } from '../../components/courses/CourseTabFrame';
import { EmptyState } from '../../components/EmptyState';
import { PlanList } from '../../components/lessons/PlanList';
import { QueryView } from '../../components/QueryView';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlanQuery } from '../../hooks/queries/lessons';
import type { CourseTabProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';
import { useSavedLessons } from '../../store/savedLessons';
import { sizes, spacing } from '../../theme';

export function PlanScreen({
  navigation,
  route,
}: CourseTabProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const { courseId } = route.params;
  const planQuery = usePlanQuery(courseId);
  const savedCount = useSavedLessons(
    copies => planQuery.data?.filter(lesson => copies[lesson.id]).length ?? 0,
  );
  const openEditor = requireOnline(() =>
    navigation.navigate('LessonEditor', { courseId }),
  );

  function describePlan(lessonCount: number): string {
    const total = t('courses.lessonCount', { count: lessonCount });
    return savedCount > 0
      ? `${total} · ${t('lessons.plan.saved', { total: savedCount })}`
      : total;
  }

  return (
    <CourseTabFrame courseId={courseId}>
      <QueryView query={planQuery} errorTitle={t('lessons.plan.loadFailed')}>
        {plan =>
          plan.length > 0 ? (
            <>
              <View style={styles.header}>
                <SectionHeader
                  title={t('lessons.plan.title')}
                  subtitle={describePlan(plan.length)}
                  action={
                    <Button
                      isCompact
                      icon={Plus}
                      label={t('lessons.lesson')}
                      accessibilityLabel={t('lessons.add')}
                      onPress={openEditor}
                    />
                  }
                />
              </View>
              <PlanList
                courseId={courseId}
                plan={plan}
                onRefresh={planQuery.refetch}
              />
            </>
          ) : (
            <ScreenScroll onRefresh={planQuery.refetch}>
              <EmptyState
                icon={ListOrdered}
                accentIcons={[CalendarClock, Play]}
                title={t('lessons.plan.emptyTitle')}
                message={t('lessons.plan.emptyMessage')}
              >
                <Button
                  icon={Plus}
                  label={t('lessons.add')}
                  onPress={openEditor}
                />
              </EmptyState>
            </ScreenScroll>
          )
        }
      </QueryView>
    </CourseTabFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
