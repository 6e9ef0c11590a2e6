/** Converts committed messages and outbox items to what the screens show. */
import type { Conversation } from '../../hooks/queries/chat';
import type { OutboxItem } from '../../store/outbox';
import { getMediaKind } from '../media/fileTypes';
import { isUnreadKind, type Message } from './history';

export type DeliveryStatus = 'sending' | 'failed' | 'sent' | 'read';

export interface DisplayMessage extends Pick<
  Message,
  | 'id'
  | 'kind'
  | 'text'
  | 'media'
  | 'durationSec'
  | 'waveform'
  | 'callOutcome'
  | 'sentAt'
> {
  /** Null for the student's messages. */
  status: DeliveryStatus | null;
  /** Null once the server has committed the message. */
  outboxItem: OutboxItem | null;
}

export type TimelineRow =
  | { key: string; type: 'day'; date: string }
  | { key: string; type: 'unread' }
  | { key: string; type: 'message'; message: DisplayMessage };

type PeerState = Pick<Conversation, 'peerStudentId' | 'peerReadSequence'>;

function convertMessage(message: Message, peer: PeerState): DisplayMessage {
  const ownStatus = message.sequence <= peer.peerReadSequence ? 'read' : 'sent';
  const isOwn = message.senderId !== peer.peerStudentId;
  return { ...message, status: isOwn ? ownStatus : null, outboxItem: null };
}

function convertOutboxItem(outboxItem: OutboxItem): DisplayMessage {
  const {
    id,
    kind,
    text = null,
    durationSec = null,
    waveform = null,
  } = outboxItem.request;
  return {
    id,
    kind,
    text,
    durationSec,
    waveform,
    media: null,
    callOutcome: null,
    sentAt: outboxItem.createdAt,
    status: outboxItem.errorCode ? 'failed' : 'sending',
    outboxItem,
  };
}

export function describeAttachment({ media, outboxItem }: DisplayMessage): {
  name: string;
  contentType: string;
  sizeBytes: number;
  isImage: boolean;
} {
  if (media) {
    return { ...media, name: media.fileName, isImage: media.kind === 'image' };
  }
  const { name = '', contentType = '', sizeBytes = 0 } = outboxItem?.file ?? {};
  return {
    name,
    contentType,
    sizeBytes,
    isImage: getMediaKind(contentType) === 'image',
  };
}

function getDayStart(time: string): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** `unreadRange` holds the sequences after `start`, up to and including `end`. */
export function buildTimeline(
  messages: Message[],
  outboxItems: OutboxItem[],
  peer: PeerState,
  unreadRange: { start: number; end: number },
): TimelineRow[] {
  const committedIds = new Set(messages.map(message => message.id));
  const firstUnread = messages.find(
    message =>
      message.sequence > unreadRange.start &&
      message.sequence <= unreadRange.end &&
      message.senderId === peer.peerStudentId &&
      isUnreadKind(message),
  );
  const displayMessages = [
    ...messages.map(message => convertMessage(message, peer)),
    ...outboxItems
      .filter(item => !committedIds.has(item.request.id))
      .map(convertOutboxItem),
  ];

  const rows: TimelineRow[] = [];
  // The first day gets its separator once the history before it is known, so no row ever moves.
  const [firstMessage] = messages;
  let latestDayStart =
    firstMessage && firstMessage.sequence > 1
      ? getDayStart(firstMessage.sentAt)
      : 0;
  for (const message of displayMessages) {
    // An unsent message may be older than the committed ones above it. It repeats no day.
    const dayStart = getDayStart(message.sentAt);
    if (dayStart > latestDayStart) {
      rows.push({ key: `day-${dayStart}`, type: 'day', date: message.sentAt });
      latestDayStart = dayStart;
    }
    if (message.id === firstUnread?.id) {
      rows.push({ key: 'unread', type: 'unread' });
    }
    rows.push({ key: message.id, type: 'message', message });
  }
  return rows;
}

export interface ConversationPreview {
  conversation: Conversation;
  message: DisplayMessage;
}

/** Lists the conversations that have a message, sent or unsent, latest first. */
export function buildPreviews(
  conversations: Conversation[],
  outboxItems: OutboxItem[],
): ConversationPreview[] {
  const lastItems = new Map(
    outboxItems.map(item => [item.request.conversationId, item]),
  );
  const getTime = (message: DisplayMessage): number =>
    Date.parse(message.sentAt);
  return conversations
    .flatMap(conversation => {
      const item = lastItems.get(conversation.id);
      const { lastMessage, unread } = conversation;
      const message =
        item && unread === 0
          ? convertOutboxItem(item)
          : lastMessage && convertMessage(lastMessage, conversation);
      return message ? [{ conversation, message }] : [];
    })
    .sort((left, right) => getTime(right.message) - getTime(left.message));
}
