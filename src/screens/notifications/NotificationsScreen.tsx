import dayjs from 'dayjs';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { ScreenScroll } from '../../components/ScreenScroll';
import { SectionHeader } from '../../components/SectionHeader';
import {
  invalidateNotifications,
  useMarkAllReadMutation,
  useMarkReadMutation,
  useNotificationListQuery,
  useUnreadNotificationCount,
  type Notification,
} from '../../hooks/queries/notifications';
import { formatDay } from '../../i18n/format';
import { openSubject } from '../../navigation/notificationSubjects';
import type { RootScreenProps } from '../../navigation/types';
import { requireOnline } from '../../services/requireOnline';
import { spacing, useTheme } from '../../theme';

interface DayEntry {
  notification: Notification;
  /** The entry's index among those of its day, and their count. */
  index: number;
  count: number;
}

function groupByDay(notifications: Notification[]): DayEntry[] {
  const days = new Map<string, Notification[]>();
  for (const notification of notifications) {
    const day = dayjs(notification.createdAt).format('YYYY-MM-DD');
    days.set(day, [...(days.get(day) ?? []), notification]);
  }
  return [...days.values()].flatMap(entries =>
    entries.map((notification, index) => ({
      notification,
      index,
      count: entries.length,
    })),
  );
}

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useNotificationListQuery();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkReadMutation();
  const markAllRead = useMarkAllReadMutation();

  function openNotification(notification: Notification): void {
    openSubject(notification.data);
    if (!notification.read) {
      markRead(notification.id);
    }
  }

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t('notifications.title')}
          subtitle={
            unreadCount > 0
              ? t('notifications.unreadCount', { count: unreadCount })
              : undefined
          }
          action={
            unreadCount > 0 && (
              <IconButton
                icon={CheckCheck}
                label={t('notifications.markAllRead')}
                isDisabled={markAllRead.isPending}
                onPress={requireOnline(() => markAllRead.mutate())}
              />
            )
          }
        />
      }
    >
      <QueryView query={query} errorTitle={t('notifications.loadFailed')}>
        {notifications =>
          notifications.length === 0 ? (
            <ScreenScroll onRefresh={invalidateNotifications}>
              <EmptyState
                icon={Bell}
                accentIcons={[MessageCircle, AlarmClock]}
                title={t('notifications.empty.title')}
                message={t('notifications.empty.message')}
              >
                <Button
                  variant="secondary"
                  label={t('notifications.empty.action')}
                  onPress={() =>
                    navigation.popTo('Main', { screen: 'Courses' })
                  }
                />
              </EmptyState>
            </ScreenScroll>
          ) : (
            <ScreenList
              data={groupByDay(notifications)}
              keyExtractor={({ notification }) => notification.id}
              onRefresh={invalidateNotifications}
              onEndReached={loadNextPage}
              renderItem={({
                item: { notification, index, count },
                index: listIndex,
              }) => (
                <>
                  {index === 0 && (
                    <View
                      style={[styles.day, listIndex > 0 && styles.laterDay]}
                    >
                      <SectionHeader
                        title={formatDay(notification.createdAt)}
                      />
                    </View>
                  )}
                  <CardSegment index={index} count={count}>
                    <NotificationRow
                      notification={notification}
                      onPress={() => openNotification(notification)}
                    />
                  </CardSegment>
                </>
              )}
              ListFooterComponent={
                query.isFetchingNextPage ? (
                  <ActivityIndicator
                    aria-label={t('common.loading')}
                    color={colors.textSecondary}
                    style={styles.spinner}
                  />
                ) : null
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  day: { paddingBottom: spacing.sm },
  laterDay: { paddingTop: spacing.lg },
  spinner: { padding: spacing.lg },
});
