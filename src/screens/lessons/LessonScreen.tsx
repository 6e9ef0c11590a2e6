import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeletedNotice } from '../../components/courses/DeletedNotice';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { LessonDetails } from '../../components/lessons/LessonDetails';
import { LessonSkeleton } from '../../components/lessons/LessonSkeleton';
import { OfflineCard } from '../../components/lessons/OfflineCard';
import { LessonMaterials } from '../../components/materials/LessonMaterials';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useLessonActions } from '../../hooks/lessons/useLessonActions';
import { useLessonDuplication } from '../../hooks/lessons/useLessonDuplication';
import { useCourseQuery } from '../../hooks/queries/courses';
import { useLessonQuery, usePlanQuery } from '../../hooks/queries/lessons';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/ApiError';
import { useIsOnline } from '../../store/connection';

export function LessonScreen({
  navigation,
  route,
}: RootScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const { courseId, lessonId } = route.params;
  const isOnline = useIsOnline();
  const course = useCourseQuery(courseId).data;
  const planRow = usePlanQuery(courseId).data?.find(row => row.id === lessonId);
  const lessonQuery = useLessonQuery(lessonId);
  const { editAction, deleteAction } = useLessonActions(
    { id: lessonId, courseId },
    navigation.goBack,
  );
  const duplication = useLessonDuplication({ id: lessonId, courseId });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isDeleted = hasErrorCode(lessonQuery.error, 'not_found');
  const hasActions = lessonQuery.data !== undefined && !isDeleted;

  function renderContent(): ReactElement {
    if (isDeleted) {
      return <DeletedNotice title={t('lessons.delete.done')} />;
    }
    if (!isOnline && !lessonQuery.data && !lessonQuery.isReadingCopy) {
      return (
        <ScreenScroll>
          {planRow && <LessonDetails lesson={planRow} />}
          <EmptyState
            icon={CloudOff}
            accentIcons={[CircleArrowDown, WifiOff]}
            title={t('lessons.offline.notSavedTitle')}
            message={t('lessons.offline.notSavedMessage')}
          />
        </ScreenScroll>
      );
    }
    return (
      <QueryView
        query={lessonQuery}
        errorTitle={t('lessons.loadFailed')}
        skeleton={<LessonSkeleton />}
      >
        {lesson => (
          <ScreenScroll onRefresh={lessonQuery.refetch}>
            <LessonDetails lesson={lesson} />
            <OfflineCard lessonId={lessonId} />
            <Card>
              <AppText
                variant="input"
                color={lesson.body ? 'text' : 'textSecondary'}
                selectable
                style={styles.body}
              >
                {lesson.body ?? t('lessons.noBody')}
              </AppText>
            </Card>
            <LessonMaterials
              isEditable
              courseId={courseId}
              lessonId={lessonId}
              materials={lesson.materials}
            />
          </ScreenScroll>
        )}
      </QueryView>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={
            planRow
              ? t('lessons.numbered', { position: planRow.position + 1 })
              : t('lessons.lesson')
          }
          subtitle={course?.title}
          action={
            hasActions && (
              <IconButton
                icon={Ellipsis}
                label={t('lessons.menu')}
                onPress={() => setIsMenuOpen(true)}
              />
            )
          }
        />
      }
      footer={hasActions && <Button {...editAction} />}
    >
      {renderContent()}
      <ActionSheet
        isVisible={isMenuOpen}
        title={lessonQuery.data?.title ?? ''}
        actions={[editAction, ...duplication.actions, deleteAction]}
        onClose={() => setIsMenuOpen(false)}
      />
      <ActionSheet {...duplication.courseSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { lineHeight: 25 } });
