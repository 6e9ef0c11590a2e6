import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLessonActions } from '../../hooks/lessons/useLessonActions';
import { usePlanDrag } from '../../hooks/lessons/usePlanDrag';
import { usePlanOrder } from '../../hooks/lessons/usePlanOrder';
import type { LessonSummary } from '../../hooks/queries/lessons';
import { requireOnline } from '../../services/requireOnline';
import { sizes } from '../../theme';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { useContentPadding } from '../Screen/contentInsets';
import { useRefreshControl } from '../Screen/useRefreshControl';
import { PlanRow } from './PlanRow';

export interface PlanListProps {
  courseId: string;
  plan: LessonSummary[];
  onRefresh(): Promise<unknown>;
}

export function PlanList({
  courseId,
  plan,
  onRefresh,
}: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lessons, moveLesson } = usePlanOrder(courseId, plan);
  const { isDragging, listProps } = usePlanDrag({
    onMove: moveLesson,
    onReleaseInPlace: openMenu,
  });
  // The list ends behind the tab bar, so that a row dragged onto the bar scrolls it.
  const marginBottom = useSafeAreaInsets().bottom + sizes.tabBar / 2;
  const [menu, setMenu] = useState({ isOpen: false, id: '', title: '' });
  const { editAction, deleteAction } = useLessonActions({
    id: menu.id,
    courseId,
  });

  function getMoveActions(lessonId: string): SheetAction[] {
    const index = lessons.findIndex(lesson => lesson.id === lessonId);
    return [
      { icon: ArrowUp, label: t('lessons.moveUp'), toIndex: index - 1 },
      { icon: ArrowDown, label: t('lessons.moveDown'), toIndex: index + 1 },
    ]
      .filter(({ toIndex }) => index >= 0 && toIndex in lessons)
      .map(({ toIndex, ...action }) => ({
        ...action,
        onPress: requireOnline(() => moveLesson(index, toIndex)),
      }));
  }

  function openMenu({ id, title }: LessonSummary): void {
    setMenu({ isOpen: true, id, title });
  }

  return (
    <>
      <DraggableFlatList
        data={lessons}
        keyExtractor={lesson => lesson.id}
        {...listProps}
        windowSize={5}
        containerStyle={[styles.list, { marginBottom }]}
        style={styles.list}
        contentContainerStyle={[useContentPadding(), styles.content]}
        refreshControl={useRefreshControl(onRefresh, !isDragging)}
        renderItem={({ item, drag, isActive }) => (
          <PlanRow
            lesson={item}
            index={lessons.indexOf(item)}
            isDragged={isActive}
            moveActions={getMoveActions(item.id)}
            onOpen={() =>
              navigation.navigate('Lesson', { courseId, lessonId: item.id })
            }
            onOpenMenu={() => openMenu(item)}
            onDragStart={requireOnline(drag)}
          />
        )}
      />
      <ActionSheet
        isVisible={menu.isOpen}
        title={menu.title}
        actions={[...getMoveActions(menu.id), editAction, deleteAction]}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: sizes.tabBar },
});
