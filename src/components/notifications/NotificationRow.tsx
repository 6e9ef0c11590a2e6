import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '../../hooks/queries/notifications';
import { formatDateTime, formatTime } from '../../i18n/format';
import { createStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { CountBadge } from '../CountBadge';
import { Touchable } from '../Touchable';
import { NotificationIcon } from './NotificationIcon';

export interface NotificationRowProps {
  notification: Notification;
  onPress(): void;
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, title, body, read, eventCount, dueAt } = notification;
  const time = formatTime(notification.createdAt);
  const dueTime = dueAt && formatDateTime(dueAt);
  const unreadLabel = !read && t('notifications.unread');
  return (
    <Touchable
      onPress={onPress}
      aria-label={[unreadLabel, title, body, dueTime, time]
        .filter(Boolean)
        .join('. ')}
      style={styles.row}
    >
      <NotificationIcon type={type} />
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText
            variant="rowTitle"
            weight={read ? 'medium' : 'bold'}
            numberOfLines={type === 'system' ? undefined : 4}
            style={styles.text}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={styles.time}>
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant="label"
            weight="regular"
            color={read ? 'textSecondary' : 'text'}
            numberOfLines={type === 'system' ? undefined : 3}
            style={styles.text}
          >
            {body}
          </AppText>
          {!read &&
            (eventCount > 1 ? (
              <CountBadge count={eventCount} />
            ) : (
              <View style={styles.dot} />
            ))}
        </View>
        {dueTime && (
          <Chip icon={Clock} label={dueTime} style={styles.dueTime} />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  text: { flex: 1 },
  time: { marginTop: 2 },
  dot: {
    width: 10,
    height: 10,
    margin: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.danger,
  },
  dueTime: { alignSelf: 'flex-start', marginTop: spacing.xs },
}));
