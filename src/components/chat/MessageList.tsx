import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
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

/** The list counts as scrolled to the latest message within this offset. */
const BOTTOM_THRESHOLD = 120;
const POSITION_OPTIONS = { autoscrollToTopThreshold: BOTTOM_THRESHOLD };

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

/** The list is inverted, so the latest message stays in view when the keyboard opens. */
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

  function scrollToBottom(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const [latestRow] = rows;
  const followLatestRow = useEffectEvent(() => {
    const isJustWritten =
      latestRow?.type === 'message' && latestRow.message.status === 'sending';
    if (isAtBottom || isJustWritten) {
      scrollToBottom();
    }
  });
  useEffect(() => followLatestRow(), [latestRow?.key]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={list}
        inverted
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
        ListFooterComponent={
          history.hasEarlier ? (
            <EarlierMessagesStatus history={history} />
          ) : null
        }
        onEndReached={history.loadEarlier}
        onEndReachedThreshold={2}
        onScroll={event =>
          setIsAtBottom(event.nativeEvent.contentOffset.y < BOTTOM_THRESHOLD)
        }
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
          onPress={scrollToBottom}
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
