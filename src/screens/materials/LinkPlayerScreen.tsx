import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ViewerError } from '../../components/media/ViewerError';
import { ViewerStage } from '../../components/media/ViewerStage';
import { Screen } from '../../components/Screen';
import { useDevice } from '../../device/DeviceContext';
import { useShareMaterialMutation } from '../../hooks/queries/materials';
import type { RootScreenProps } from '../../navigation/types';
import { getLinkHost, getPlayerUrl } from '../../services/media/videoLinks';
import { useConnection } from '../../store/connection';

export function LinkPlayerScreen({
  route,
}: RootScreenProps<'LinkPlayer'>): ReactElement {
  const { material } = route.params;
  const { t } = useTranslation();
  const { sharing, views } = useDevice();
  const hasNetwork = useConnection(state => state.hasNetwork);
  const [viewState, setViewState] = useState<'loading' | 'loaded' | 'failed'>(
    'loading',
  );
  const shareMutation = useShareMaterialMutation();
  const openMutation = useMutation({
    mutationFn: () => sharing.openUrl(material.url),
  });
  const isFailed =
    viewState === 'failed' || (viewState === 'loading' && !hasNetwork);

  return (
    <Screen
      offlineText={null}
      header={
        <StackHeader
          title={material.title}
          subtitle={getLinkHost(material.url)}
          action={
            <IconButton
              icon={Share}
              label={t('common.actions.share')}
              onPress={() => shareMutation.mutate(material)}
            />
          }
        />
      }
      footer={
        <Button
          variant="secondary"
          icon={ExternalLink}
          label={t('materials.link.openInBrowser')}
          onPress={() => openMutation.mutate()}
        />
      }
    >
      {isFailed ? (
        <ViewerError
          title={t('materials.link.errorTitle')}
          message={t(
            hasNetwork ? 'materials.link.error' : 'materials.link.offline',
          )}
          onRetry={() => setViewState('loading')}
        />
      ) : (
        <ViewerStage isLoading={viewState === 'loading'}>
          <views.WebPage
            uri={getPlayerUrl(material.url)}
            style={styles.fill}
            accessibilityLabel={material.title}
            onLoad={() => setViewState('loaded')}
            onError={() => setViewState('failed')}
          />
        </ViewerStage>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
