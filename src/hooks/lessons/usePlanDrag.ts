import { useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { LessonSummary } from '../queries/lessons';

type ListProps = DraggableFlatListProps<LessonSummary>;
type AnimatedValues = Parameters<NonNullable<ListProps['onAnimValInit']>>[0];

// Larger than the platforms' scroll thresholds, so that a swipe scrolls unless a row is lifted.
const ACTIVATION_DISTANCE = 14;
// Critically damped. `onDragEnd` waits for this spring, and the library's default is overdamped.
const DROP_SPRING = { mass: 0.2, damping: 18, stiffness: 400 };

interface PlanDragHandlers {
  onMove(fromIndex: number, toIndex: number): void;
  /** Called when a row is lifted and released without having left its index. */
  onReleaseInPlace(lesson: LessonSummary): void;
}

export interface PlanDrag {
  isDragging: boolean;
  listProps: Partial<ListProps>;
}

/**
 * The drag handling of the plan. The list resets its animated values only when its data changes,
 * so they are reset here: otherwise the next touch repeats a drop that changed nothing.
 */
export function usePlanDrag({
  onMove,
  onReleaseInPlace,
}: PlanDragHandlers): PlanDrag {
  const [isDragging, setIsDragging] = useState(false);
  const animatedValues = useRef<AnimatedValues>(null);
  const hasLeftIndex = useRef(false);

  const listProps: Partial<ListProps> = {
    activationDistance: ACTIVATION_DISTANCE,
    animationConfig: DROP_SPRING,
    onAnimValInit: values => {
      animatedValues.current = values;
    },
    onDragBegin: () => {
      animatedValues.current?.touchTranslate.set(0);
      hasLeftIndex.current = false;
      setIsDragging(true);
    },
    onPlaceholderIndexChange: () => {
      hasLeftIndex.current = true;
    },
    onDragEnd: ({ from, to, data }) => {
      setIsDragging(false);
      if (from !== to) {
        onMove(from, to);
        return;
      }
      animatedValues.current?.activeIndexAnim.set(-1);
      const lesson = data[to];
      if (lesson && !hasLeftIndex.current) {
        onReleaseInPlace(lesson);
      }
    },
  };
  return { isDragging, listProps };
}
