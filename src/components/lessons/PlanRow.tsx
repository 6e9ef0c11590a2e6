import type { TFunction } from 'i18next';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  useOfflineLesson,
  type OfflineLesson,
} from '../../hooks/lessons/useOfflineLesson';
import type { LessonSummary } from '../../hooks/queries/lessons';
import { formatDateTime } from '../../i18n/format';
import { useLessonUploadProgress } from '../../store/uploads';
import { createStyles, radius, shadows, spacing } from '../../theme';
import type { SheetAction } from '../ActionSheet';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';
import { OfflineToggle } from './OfflineToggle';

const NARROW_SCREEN_WIDTH = 360;

interface RowStatus {
  text: string;
  /** The progress of a running transfer. */
  fraction?: number;
  isError?: boolean;
}

/** No-break spaces let the line wrap between its parts only. */
function summarizeLesson(t: TFunction, lesson: LessonSummary): string {
  const { scheduledAt, topics, videoCount } = lesson;
  return [
    scheduledAt ? formatDateTime(scheduledAt) : t('lessons.noDate'),
    topics.length > 0 && t('lessons.topicCount', { count: topics.length }),
    videoCount > 0 && t('lessons.videoCount', { count: videoCount }),
  ]
    .filter(part => part !== false)
    .map(part => part.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');
}

function useRowStatus(
  lesson: LessonSummary,
  offline: OfflineLesson,
): RowStatus {
  const { t } = useTranslation();
  const upload = useLessonUploadProgress(lesson.id);
  if (upload?.hasFailed) {
    return { text: t('lessons.uploadFailed'), isError: true };
  }
  if (offline.status === 'failed') {
    return { text: t('lessons.offline.status.failed'), isError: true };
  }
  if (upload || offline.status === 'downloading') {
    const { fraction } = upload ?? offline;
    const key = upload
      ? 'lessons.uploading'
      : 'lessons.offline.status.downloading';
    return { text: t(key, { percent: Math.floor(fraction * 100) }), fraction };
  }
  return { text: summarizeLesson(t, lesson) };
}

export interface PlanRowProps {
  lesson: LessonSummary;
  index: number;
  isDragged: boolean;
  /** Offered to screen readers, which cannot drag. */
  moveActions: SheetAction[];
  onOpen(): void;
  onOpenMenu(): void;
  onDragStart(): void;
}

export function PlanRow({
  lesson,
  index,
  isDragged,
  moveActions,
  onOpen,
  onOpenMenu,
  onDragStart,
}: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offline = useOfflineLesson(lesson.id);
  const status = useRowStatus(lesson, offline);
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <View style={styles.cell}>
      <Card isFlush style={isDragged && styles.dragged}>
        <View style={styles.row}>
          <Touchable
            onPress={onOpen}
            onLongPress={onDragStart}
            delayLongPress={300}
            accessibilityActions={moveActions.map(({ label }) => ({
              name: label,
              label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              moveActions
                .find(action => action.label === nativeEvent.actionName)
                ?.onPress()
            }
            style={[styles.summary, isNarrow && styles.narrowSummary]}
          >
            <View style={[styles.number, isNarrow && styles.narrowNumber]}>
              <AppText
                variant="rowTitle"
                weight="bold"
                color="brand"
                maxFontSizeMultiplier={1.2}
              >
                {index + 1}
              </AppText>
            </View>
            <View style={styles.text}>
              <AppText variant="rowTitle" numberOfLines={isNarrow ? 3 : 2}>
                {lesson.title}
              </AppText>
              <AppText
                variant="caption"
                color={status.isError ? 'error' : 'textSecondary'}
              >
                {status.text}
              </AppText>
            </View>
          </Touchable>
          <OfflineToggle lessonTitle={lesson.title} offline={offline} />
          {/* A touch starts the drag at once. The button serves keyboards and screen readers. */}
          <View
            onStartShouldSetResponderCapture={() => true}
            onResponderGrant={onDragStart}
          >
            <IconButton
              icon={GripVertical}
              variant="plain"
              label={t('lessons.reorder', { position: index + 1 })}
              onPress={onOpenMenu}
            />
          </View>
        </View>
        {status.fraction !== undefined && (
          <View style={styles.progress}>
            <ProgressBar fraction={status.fraction} label={status.text} />
          </View>
        )}
      </Card>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  // The list measures a cell with its padding, and not with a margin or a gap.
  cell: { paddingBottom: 10 },
  dragged: {
    borderColor: colors.brand,
    boxShadow: shadows.floating,
    transform: [{ scale: 1.03 }, { rotate: '-1deg' }],
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  number: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.brandSurface,
  },
  narrowSummary: { gap: spacing.sm, paddingLeft: spacing.sm },
  narrowNumber: { minWidth: 28, height: 32, borderRadius: spacing.sm },
  text: { flex: 1 },
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
