import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import type { Notification } from '../../hooks/queries/notifications';
import { IconTile, type IconTileProps } from '../IconTile';

const TILES: Record<Notification['type'], IconTileProps> = {
  message: { icon: MessageCircle, tone: 'brand' },
  submission: { icon: ClipboardCheck, tone: 'success' },
  reminder: { icon: AlarmClock, tone: 'warning' },
  system: { icon: Megaphone, tone: 'neutral' },
};

export interface NotificationIconProps {
  type: Notification['type'];
}

export function NotificationIcon({
  type,
}: NotificationIconProps): ReactElement {
  return <IconTile {...TILES[type]} />;
}
