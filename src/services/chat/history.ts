/** Operations on lists of messages that are sorted by ascending `sequence`. */
import type { Schemas } from '../api/types';

export type Message = Schemas['MessageResponse'];

export function getLastSequence(messages: Message[]): number {
  return messages.at(-1)?.sequence ?? 0;
}

/** Where both lists hold a sequence, `updates` wins: its media URL is newer. */
export function mergeMessages(base: Message[], updates: Message[]): Message[] {
  const messagesBySequence = new Map(
    [...base, ...updates].map(message => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort(
    (left, right) => left.sequence - right.sequence,
  );
}

/** Returns `latest`, preceded by the messages of `earlier` that lead up to it without a gap. */
export function joinHistory(earlier: Message[], latest: Message[]): Message[] {
  const firstSequence = latest[0]?.sequence ?? 0;
  const consecutive = earlier
    .filter(message => message.sequence < firstSequence)
    .filter(
      (message, index, messages) =>
        firstSequence - message.sequence === messages.length - index,
    );
  return [...consecutive, ...latest];
}

/** The callee took part in a completed or declined call, so its log line is never unread. */
export function isUnreadKind({
  callOutcome,
}: Pick<Message, 'callOutcome'>): boolean {
  return callOutcome !== 'completed' && callOutcome !== 'declined';
}
