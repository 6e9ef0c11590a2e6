import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeliveryStatus } from '../../services/chat/timeline';
import type { ColorName } from '../../theme';
import { Icon } from '../Icon';

const ICONS = {
  sending: Clock,
  failed: CircleAlert,
  sent: Check,
  read: CheckCheck,
};

export interface DeliveryIconProps {
  status: DeliveryStatus;
  color: ColorName;
}

export function DeliveryIcon({
  status,
  color,
}: DeliveryIconProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon icon={ICONS[status]} size={14} color={color} />
    </View>
  );
}
