import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Course } from '../../hooks/queries/courses';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { SkeletonBlock } from '../Skeleton';
import { CourseCover, COVER_HEIGHT } from './CourseCover';

function Count({
  icon,
  text,
}: {
  icon: LucideIcon;
  text: string;
}): ReactElement {
  return (
    <View style={useStyles().count}>
      <Icon icon={icon} size={15} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

export interface CourseListItemProps {
  course: Course;
  onPress(): void;
}

export function CourseListItem({
  course,
  onPress,
}: CourseListItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card isFlush onPress={onPress}>
      <CourseCover courseId={course.id} coverUrl={course.coverUrl}>
        <View style={styles.audience}>
          <AppText variant="chip" color="ink">
            {t(`courses.audiences.${course.audience}`)}
          </AppText>
        </View>
        {course.status === 'draft' && (
          <Chip icon={EyeOff} tone="warning" label={t('courses.draft')} />
        )}
      </CourseCover>
      <View style={styles.body}>
        <AppText variant="rowTitle" numberOfLines={2}>
          {course.title}
        </AppText>
        <View style={styles.counts}>
          <Count
            icon={Users}
            text={t('courses.studentCount', { count: course.studentCount })}
          />
          <Count
            icon={BookOpen}
            text={t('courses.lessonCount', { count: course.lessonCount })}
          />
          {course.pendingReviewCount > 0 && (
            <Chip
              tone="warning"
              label={t('courses.pendingReviewCount', {
                count: course.pendingReviewCount,
              })}
              style={styles.pendingReviews}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

export function CourseListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      {[0, 1, 2].map(index => (
        <Card key={index} isFlush>
          <SkeletonBlock height={COVER_HEIGHT} cornerRadius={0} />
          <View style={[styles.body, styles.skeletonBody]}>
            <SkeletonBlock width="62%" height={16} />
            <SkeletonBlock width="40%" />
          </View>
        </Card>
      ))}
    </>
  );
}

const useStyles = createStyles(colors => ({
  audience: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.white,
  },
  body: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  skeletonBody: { gap: spacing.md, paddingVertical: spacing.lg },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: 24,
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pendingReviews: { marginLeft: 'auto' },
}));
