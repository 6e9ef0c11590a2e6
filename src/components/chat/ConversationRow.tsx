import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatPersonName, formatTime } from '../../i18n/format';
import type { ConversationPreview } from '../../services/chat/timeline';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { CountBadge } from '../CountBadge';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { DeliveryIcon } from './DeliveryIcon';
import { summarizeMessage } from './messageSummary';

export interface ConversationRowProps extends ConversationPreview {
  onPress(): void;
}

function formatMessageTime(sentAt: string): string {
  if (dayjs().isSame(sentAt, 'day')) {
    return formatTime(sentAt);
  }
  return dayjs().isSame(sentAt, 'year')
    ? formatDay(sentAt, 'shortMonths')
    : dayjs(sentAt).format('DD.MM.YY');
}

export function ConversationRow({
  conversation: { peer, unread },
  message,
  onPress,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation();
  const name = formatPersonName(peer);
  const summary = summarizeMessage(message);
  const summaryColor = summary.isMissedCall ? 'error' : 'textSecondary';
  const status = message.kind === 'call' ? null : message.status;
  const time = formatMessageTime(message.sentAt);
  const label = [
    unread > 0 ? t('common.unreadCount', { label: name, total: unread }) : name,
    summary.text,
    time,
    status && t(`chat.status.${status}`),
  ];

  return (
    <Touchable
      onPress={onPress}
      aria-label={label.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Avatar person={peer} size={48} />
      <View aria-hidden style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          {status && (
            <DeliveryIcon
              status={status}
              color={status === 'failed' ? 'error' : 'textSecondary'}
            />
          )}
          <AppText variant="caption" color="textSecondary">
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          {summary.icon && (
            <Icon icon={summary.icon} size={15} color={summaryColor} />
          )}
          <AppText
            variant="label"
            weight={unread > 0 ? 'medium' : 'regular'}
            color={unread > 0 && !summary.isMissedCall ? 'text' : summaryColor}
            numberOfLines={
              summary.icon && message.kind !== 'file' ? undefined : 1
            }
            style={styles.text}
          >
            {summary.text}
          </AppText>
          <CountBadge count={unread} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
});
