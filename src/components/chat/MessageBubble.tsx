import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useDevice } from '../../device/DeviceContext';
import { showErrorToast } from '../../i18n/errors';
import { formatTime } from '../../i18n/format';
import { splitLinks } from '../../services/chat/links';
import type { DisplayMessage } from '../../services/chat/timeline';
import { resendMessage } from '../../store/outbox';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { AttachmentContent } from './AttachmentContent';
import { DeliveryIcon } from './DeliveryIcon';
import { VoiceContent } from './VoiceContent';

export interface MessageBubbleProps {
  message: DisplayMessage;
  onOpenMenu(message: DisplayMessage): void;
}

export function MessageBubble({
  message,
  onOpenMenu,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDevice();
  const { status, text } = message;
  const textColor = status ? 'onPrimary' : 'text';
  const openMenu = (): void => onOpenMenu(message);

  return (
    <View testID="message" style={[styles.row, status && styles.ownRow]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={openMenu}
        style={[styles.bubble, status ? styles.ownBubble : styles.peerBubble]}
      >
        {message.kind === 'voice' && <VoiceContent message={message} />}
        {message.kind === 'file' && (
          <AttachmentContent message={message} onLongPress={openMenu} />
        )}
        {text ? (
          <AppText
            color={textColor}
            accessibilityActions={[
              { name: 'longpress', label: t('common.actions.more') },
            ]}
            onAccessibilityAction={openMenu}
            style={message.kind === 'file' && styles.caption}
          >
            {splitLinks(text).map(({ text: segment, url }, index) =>
              url ? (
                <AppText
                  key={index}
                  role="link"
                  color={textColor}
                  weight="medium"
                  style={styles.link}
                  onPress={() => sharing.openUrl(url).catch(showErrorToast)}
                >
                  {segment}
                </AppText>
              ) : (
                segment
              ),
            )}
          </AppText>
        ) : null}
        <View style={[styles.footer, status && styles.ownFooter]}>
          <AppText
            variant="tab"
            weight="regular"
            color={status ? 'onPrimary' : 'textSecondary'}
          >
            {formatTime(message.sentAt)}
          </AppText>
          {status && <DeliveryIcon status={status} color="onPrimary" />}
        </View>
      </Pressable>
      {status === 'failed' && (
        <Touchable
          onPress={() => resendMessage(message.id)}
          onLongPress={openMenu}
          style={styles.resend}
        >
          <Icon icon={RotateCw} size={14} color="error" />
          <AppText
            variant="caption"
            weight="medium"
            color="error"
            style={styles.resendLabel}
          >
            {t('chat.message.tapToResend')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { alignItems: 'flex-start', paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '86%',
    paddingTop: spacing.sm,
    paddingBottom: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  ownBubble: {
    borderColor: colors.primary,
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
  peerBubble: {
    borderColor: colors.border,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.card,
  },
  caption: { marginTop: spacing.xs },
  link: { textDecorationLine: 'underline' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: 2,
  },
  ownFooter: { opacity: 0.8 },
  resend: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  resendLabel: { flexShrink: 1 },
}));
