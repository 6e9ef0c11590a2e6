import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DraggableFlatList, {
  type DragEndParams,
} from 'react-native-draggable-flatlist';
import { useLessonActions } from '../../hooks/lessons/useLessonActions';
import { usePlanOrder } from '../../hooks/lessons/usePlanOrder';
import type { LessonSummary } from '../../hooks/queries/lessons';
import { requireOnline } from '../../services/requireOnline';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { useContentPadding } from '../Screen/contentInsets';
import { useRefreshControl } from '../Screen/useRefreshControl';
import { PlanRow } from './PlanRow';

// Larger than the platforms' scroll thresholds, so that a swipe scrolls unless a row is lifted.
const DRAG_ACTIVATION_DISTANCE = 14;
// The library's default spring takes seconds to settle under Reanimated 4.
const DROP_SPRING = {
  mass: 0.2,
  damping: 9,
  stiffness: 140,
  overshootClamping: true,
};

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
  const [isDragging, setIsDragging] = useState(false);
  const hasLeftIndex = useRef(false);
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

  /** A row that is lifted and released without a move opens its menu. */
  function finishDrag({ from, to, data }: DragEndParams<LessonSummary>): void {
    setIsDragging(false);
    const lesson = data[to];
    if (from !== to) {
      moveLesson(from, to);
    } else if (lesson && !hasLeftIndex.current) {
      openMenu(lesson);
    }
  }

  return (
    <>
      <DraggableFlatList
        data={lessons}
        keyExtractor={lesson => lesson.id}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        animationConfig={DROP_SPRING}
        autoscrollThreshold={130}
        windowSize={5}
        containerStyle={styles.list}
        style={styles.list}
        contentContainerStyle={useContentPadding()}
        refreshControl={useRefreshControl(onRefresh, !isDragging)}
        onDragBegin={() => {
          hasLeftIndex.current = false;
          setIsDragging(true);
        }}
        onPlaceholderIndexChange={() => {
          hasLeftIndex.current = true;
        }}
        onDragEnd={finishDrag}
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

const styles = StyleSheet.create({ list: { flex: 1 } });
