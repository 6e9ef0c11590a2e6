import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../store/connection';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

export interface LoadErrorProps {
  title: string;
  message: string;
  onRetry(): unknown;
  /** The button of another way to open the content. */
  children?: ReactNode;
}

/** Place it in a `ScreenScroll`, or as a list's empty component. */
export function LoadError({
  title,
  message,
  onRetry,
  children,
}: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      accentIcons={[RefreshCw, useIsOnline() ? CircleAlert : WifiOff]}
      title={title}
      message={message}
    >
      <Button
        icon={RefreshCw}
        label={t('common.actions.retry')}
        onPress={onRetry}
      />
      {children}
    </EmptyState>
  );
}
