import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushMessage } from '../../device/push';
import {
  useMarkReadMutation,
  type Notification,
} from '../../hooks/queries/notifications';
import { usePushMessage } from '../../hooks/usePushMessage';
import { navigationRef } from '../../navigation/navigationRef';
import {
  isSubjectOpen,
  openSubject,
} from '../../navigation/notificationSubjects';
import { createStyles, radius, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { NotificationIcon } from './NotificationIcon';

const DISPLAY_DURATION_MS = 6000;
// A class submits within minutes, and a banner for each student would keep the header covered.
const SUBMISSION_THROTTLE_MS = 120_000;

type BannerMessage = PushMessage & { type: Notification['type'] };

/** Shows the latest push above all screens. The call screen announces calls itself. */
export function PushBanner(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { mutate: markRead } = useMarkReadMutation();
  const [message, setMessage] = useState<BannerMessage | null>(null);
  const throttleDeadlines = useRef(new Map<string | undefined, number>());

  usePushMessage(({ type, ...content }) => {
    const isInCall = navigationRef.getCurrentRoute()?.name === 'Call';
    if (type === 'call' || isInCall || isSubjectOpen(content.data)) {
      return;
    }
    if (type === 'submission') {
      const { testId } = content.data;
      if (Date.now() < (throttleDeadlines.current.get(testId) ?? 0)) {
        return;
      }
      throttleDeadlines.current.set(
        testId,
        Date.now() + SUBMISSION_THROTTLE_MS,
      );
    }
    setMessage({ type, ...content });
  });

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      `${message.title}. ${message.body}`,
    );
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  function openMessage({ data }: BannerMessage): void {
    setMessage(null);
    openSubject(data);
    if (data.notificationId) {
      markRead(data.notificationId);
    }
  }

  return (
    message && (
      <Animated.View
        role="alert"
        entering={FadeInUp.duration(180)}
        style={[styles.banner, { top: insets.top + spacing.xs }]}
      >
        <Touchable onPress={() => openMessage(message)} style={styles.content}>
          <NotificationIcon type={message.type} />
          <View style={styles.text}>
            <AppText variant="rowTitle" numberOfLines={1}>
              {message.title}
            </AppText>
            <AppText
              variant="label"
              weight="regular"
              color="textSecondary"
              numberOfLines={2}
            >
              {message.body}
            </AppText>
          </View>
        </Touchable>
        <IconButton
          icon={X}
          variant="plain"
          label={t('notifications.dismiss')}
          onPress={() => setMessage(null)}
        />
      </Animated.View>
    )
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.tabBar,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
}));
