import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenMaterial } from '../../hooks/media/useOpenMedia';
import type { Material } from '../../hooks/queries/materials';
import { translateErrorCode } from '../../i18n/errors';
import { getLinkHost } from '../../services/media/videoLinks';
import { requireOnline } from '../../services/requireOnline';
import {
  getMaterialFile,
  retryDownloads,
  useMaterialOfflineProgress,
} from '../../store/offlineFiles';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { describeFile } from '../media/describeFile';
import { getFileIcon } from '../media/FileIcon';
import { ProgressBar } from '../ProgressBar';
import { MaterialRowLayout } from './MaterialRowLayout';

function getMaterialIcon({ kind, contentType }: Material): LucideIcon {
  if (kind === 'textbook') {
    return BookOpen;
  }
  return contentType ? getFileIcon(contentType) : Link;
}

export interface MaterialRowProps {
  material: Material;
  lessonTitle?: string;
  onOpenMenu(material: Material): void;
}

export function MaterialRow({
  material,
  lessonTitle,
  onOpenMenu,
}: MaterialRowProps): ReactElement {
  const { t } = useTranslation();
  const openMaterial = useOpenMaterial();
  const { status, fraction, errorCode } = useMaterialOfflineProgress(
    material.id,
  );
  const file = getMaterialFile(material);
  const source = file ? describeFile(file) : getLinkHost(material.url);
  const description = [source, lessonTitle].filter(Boolean).join(' · ');
  const captions = {
    none: description,
    saved: description,
    downloading: t('materials.offline.downloading', {
      percent: Math.floor(fraction * 100),
    }),
    failed: t('materials.offline.failed', {
      reason: translateErrorCode(errorCode ?? 'unknown'),
    }),
  };
  const footers = {
    none: null,
    saved: null,
    downloading: <ProgressBar fraction={fraction} label={material.title} />,
    failed: (
      <Button
        isCompact
        variant="secondary"
        icon={RefreshCw}
        label={t('common.actions.retry')}
        onPress={requireOnline(retryDownloads)}
      />
    ),
  };

  return (
    <MaterialRowLayout
      tile={<IconTile icon={getMaterialIcon(material)} />}
      title={material.title}
      caption={captions[status]}
      isCaptionError={status === 'failed'}
      onPress={() => openMaterial(material)}
      badge={
        status === 'saved' && (
          <View role="img" aria-label={t('materials.offline.saved')}>
            <Icon icon={CircleCheck} color="success" />
          </View>
        )
      }
      action={
        <IconButton
          icon={EllipsisVertical}
          variant="plain"
          label={t('materials.menu.label', { title: material.title })}
          onPress={() => onOpenMenu(material)}
        />
      }
      footer={footers[status]}
    />
  );
}
