import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatTime } from '../../i18n/format';
import type { TimelineRow } from '../../services/chat/timeline';
import { spacing } from '../../theme';
import { Chip, type ChipProps } from '../Chip';
import { MessageBubble, type MessageBubbleProps } from './MessageBubble';
import { summarizeMessage } from './messageSummary';

export interface TimelineItemProps extends Pick<
  MessageBubbleProps,
  'onOpenMenu'
> {
  row: TimelineRow;
}

function Separator(props: ChipProps): ReactElement {
  return (
    <View style={styles.separator}>
      <Chip {...props} />
    </View>
  );
}

export function TimelineItem({
  row,
  onOpenMenu,
}: TimelineItemProps): ReactElement {
  const { t } = useTranslation();
  if (row.type === 'day') {
    return <Separator label={formatDay(row.date)} />;
  }
  if (row.type === 'unread') {
    return <Separator label={t('chat.conversation.unread')} tone="brand" />;
  }
  if (row.message.kind === 'call') {
    const { icon, text, isMissedCall } = summarizeMessage(row.message);
    return (
      <Separator
        icon={icon}
        label={`${text} · ${formatTime(row.message.sentAt)}`}
        tone={isMissedCall ? 'error' : 'neutral'}
      />
    );
  }
  return <MessageBubble message={row.message} onOpenMenu={onOpenMenu} />;
}

const styles = StyleSheet.create({
  separator: { alignItems: 'center', paddingVertical: spacing.sm },
});
