import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/errors';
import { isConnectionError } from '../../services/api/ApiError';
import { ScreenBanner } from '../Banner';
import { LoadError } from '../LoadError';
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
          <ScreenBanner
            icon={CircleAlert}
            tone="error"
            text={t('common.refreshFailed')}
            action={retryAction}
          />
        )}
        {children(data)}
      </>
    );
  }
  if (error) {
    return (
      <ScreenScroll>
        <LoadError
          title={errorTitle}
          message={describeError(error)}
          onRetry={retryAction.onPress}
        />
      </ScreenScroll>
    );
  }
  return <Skeleton>{skeleton ?? <SkeletonRows />}</Skeleton>;
}
