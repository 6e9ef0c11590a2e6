import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/format';
import { isUnreadKind } from '../../services/chat/history';
import {
  describeAttachment,
  type DisplayMessage,
} from '../../services/chat/timeline';

export interface MessageSummary {
  text: string;
  icon?: LucideIcon;
  isMissedCall?: boolean;
}

function summarizeCall(message: DisplayMessage): MessageSummary {
  const isOutgoing = message.status !== null;
  if (message.callOutcome === 'completed') {
    const duration = formatDuration(message.durationSec ?? 0);
    return {
      icon: Video,
      text: i18n.t(isOutgoing ? 'chat.call.outgoing' : 'chat.call.incoming', {
        duration,
      }),
    };
  }
  if (message.callOutcome === 'busy' && isOutgoing) {
    return { icon: PhoneOff, text: i18n.t('chat.call.busy') };
  }
  return isUnreadKind(message)
    ? {
        icon: PhoneMissed,
        text: i18n.t('chat.call.missed'),
        isMissedCall: true,
      }
    : { icon: PhoneOff, text: i18n.t('chat.call.declined') };
}

/** Describes any message in one line. */
export function summarizeMessage(message: DisplayMessage): MessageSummary {
  const text = message.text?.replace(/\s+/g, ' ');
  switch (message.kind) {
    case 'text':
      return { text: text ?? '' };
    case 'voice':
      return { icon: Mic, text: i18n.t('chat.voice.title') };
    case 'call':
      return summarizeCall(message);
    case 'file': {
      const { name, isImage } = describeAttachment(message);
      return isImage
        ? { icon: ImageIcon, text: text ?? i18n.t('chat.attachment.photo') }
        : { icon: Paperclip, text: text ?? name };
    }
  }
}
