import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { useMarkRead } from '../../hooks/chat/useMarkRead';
import type { MessageHistory } from '../../hooks/chat/useMessageHistory';
import type { Conversation } from '../../hooks/queries/chat';
import {
  buildTimeline,
  type DisplayMessage,
  type TimelineRow,
} from '../../services/chat/timeline';
import type { OutboxItem } from '../../store/outbox';
import { sizes, spacing, useTheme } from '../../theme';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { MessageMenu } from './MessageMenu';
import { TimelineItem } from './TimelineItem';

/** The list counts as scrolled to the latest message within this fraction of its height. */
const BOTTOM_THRESHOLD = 0.2;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: BOTTOM_THRESHOLD,
  animateAutoScrollToBottom: false,
};

export interface MessageListProps {
  conversation: Conversation;
  history: MessageHistory;
  outboxItems: OutboxItem[];
}

function getRowType(row: TimelineRow): string {
  return row.type === 'message' ? row.message.kind : row.type;
}

function EarlierMessagesStatus({
  history,
}: {
  history: MessageHistory;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return history.isEarlierFailed ? (
    <Banner
      icon={CircleAlert}
      tone="neutral"
      text={t('chat.conversation.earlierFailed')}
      action={{
        label: t('common.actions.retry'),
        onPress: history.loadEarlier,
      }}
    />
  ) : (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.textSecondary}
      style={styles.spinner}
    />
  );
}

function isNearBottom({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  const distance =
    contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= BOTTOM_THRESHOLD * layoutMeasurement.height;
}

export function MessageList({
  conversation,
  history,
  outboxItems,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const [isAtBottom, setIsAtBottom] = useState(true);
  const [menu, setMenu] = useState<{
    message: DisplayMessage;
    isVisible: boolean;
  } | null>(null);
  const [unreadRange] = useState({
    start: conversation.readSequence,
    end: conversation.lastMessage?.sequence ?? 0,
  });
  const { peerStudentId, peerReadSequence } = conversation;
  const { messages } = history;
  const rows = useMemo(
    () =>
      buildTimeline(
        messages,
        outboxItems,
        { peerStudentId, peerReadSequence },
        unreadRange,
      ),
    [messages, outboxItems, peerStudentId, peerReadSequence, unreadRange],
  );
  useMarkRead(conversation, messages, isAtBottom);

  const [initialIndex] = useState(() =>
    rows.findIndex(row => row.type === 'unread'),
  );

  // The list follows new messages only near its bottom, but always follows the teacher's own.
  const latestOutboxId = outboxItems.at(-1)?.request.id;
  useEffect(() => {
    if (latestOutboxId) {
      void list.current?.scrollToEnd({ animated: false });
    }
  }, [latestOutboxId]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={list}
        testID="message-list"
        data={rows}
        keyExtractor={row => row.key}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <TimelineItem
            row={item}
            onOpenMenu={message => setMenu({ message, isVisible: true })}
          />
        )}
        ListHeaderComponent={
          history.hasEarlier ? (
            <EarlierMessagesStatus history={history} />
          ) : null
        }
        initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
        onStartReached={history.loadEarlier}
        onStartReachedThreshold={2}
        onScroll={event => setIsAtBottom(isNearBottom(event.nativeEvent))}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
      />
      {!isAtBottom && (
        <IconButton
          icon={ChevronDown}
          label={t('chat.conversation.scrollToLatest')}
          unreadCount={conversation.unread}
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.scrollButton}
        />
      )}
      {menu && (
        <MessageMenu
          {...menu}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  spinner: { padding: spacing.md },
  scrollButton: {
    position: 'absolute',
    right: sizes.gutter,
    bottom: spacing.md,
  },
});
