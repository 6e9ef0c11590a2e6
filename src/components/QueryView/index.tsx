import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeError } from '../../i18n/errors';
import { isConnectionError } from '../../services/api/ApiError';
import { sizes, spacing } from '../../theme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ScreenScroll } from '../ScreenScroll';
import { Skeleton, SkeletonRows } from '../Skeleton';

export interface QueryViewProps<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch(): Promise<unknown>;
  };
  /** Says what failed to load. */
  errorTitle: string;
  /** Blocks in the content's shape. The default is a list of rows. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows a query's data whenever there is any, and otherwise its skeleton or its error. */
export function QueryView<Data>({
  query,
  errorTitle,
  skeleton,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  const retryAction = {
    label: t('common.actions.retry'),
    onPress: () => query.refetch(),
  };

  if (data !== undefined) {
    // `Screen` already shows a banner for a connection error.
    const isRefreshFailed = error !== null && !isConnectionError(error);
    return (
      <>
        {isRefreshFailed && (
          <Banner
            icon={CircleAlert}
            tone="error"
            text={t('common.refreshFailed')}
            action={retryAction}
            style={styles.banner}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <ScreenScroll>
        <EmptyState
          icon={CloudOff}
          accentIcons={[
            RefreshCw,
            isConnectionError(error) ? WifiOff : CircleAlert,
          ]}
          title={errorTitle}
          message={describeError(error)}
        >
          <Button icon={RefreshCw} {...retryAction} />
        </EmptyState>
      </ScreenScroll>
    );
  }
  return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: sizes.gutter, marginBottom: spacing.sm },
});
