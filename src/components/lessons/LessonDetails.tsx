import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LessonSummary } from '../../hooks/queries/lessons';
import { formatDay, formatTime } from '../../i18n/format';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

export interface LessonDetailsProps {
  lesson: LessonSummary;
}

/** The part of a lesson that its plan row carries: title, date and topics. */
export function LessonDetails({ lesson }: LessonDetailsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, scheduledAt, topics } = lesson;
  return (
    <Card style={styles.card}>
      <AppText variant="header" role="heading" selectable>
        {title}
      </AppText>
      <View style={styles.row}>
        <Icon icon={CalendarClock} size={18} color="textSecondary" />
        <AppText variant="label" color="textSecondary" style={styles.text}>
          {scheduledAt
            ? `${formatDay(scheduledAt)}, ${formatTime(scheduledAt)}`
            : t('lessons.noDate')}
        </AppText>
      </View>
      {topics.length > 0 && (
        <View style={styles.topics}>
          {topics.map((topic, index) => (
            <View key={index} style={styles.topic}>
              <AppText variant="label" color="brand">
                {topic}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  topics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  topic: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: colors.brandSurface,
  },
}));
