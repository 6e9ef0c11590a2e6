import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  prefetchMaterials,
  useDeleteMaterialMutation,
  useShareMaterialMutation,
  type Material,
} from '../../hooks/queries/materials';
import { requireOnline } from '../../services/requireOnline';
import { requestConfirmation } from '../../store/confirmation';
import {
  getMaterialOwnerKey,
  removeOfflineMaterials,
  saveOfflineMaterials,
  useMaterialOfflineProgress,
  useOfflineOwners,
} from '../../store/offlineFiles';
import { showToast } from '../../store/toast';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { RenameMaterialSheet } from './RenameMaterialSheet';

type OpenSheet = 'actions' | 'rename' | null;

interface MaterialMenuProps {
  material: Material | null;
  openSheet: OpenSheet;
  onChangeSheet(sheet: OpenSheet): void;
}

function useOfflineAction(material: Material | null): SheetAction[] {
  const { t } = useTranslation();
  const ownerKey = getMaterialOwnerKey(material?.id ?? '');
  const isSaved = useOfflineOwners(state => ownerKey in state.owners);
  const { status } = useMaterialOfflineProgress(material?.id);
  const isSavedWithLesson = !isSaved && status !== 'none';
  if (!material?.mediaId || isSavedWithLesson) {
    return [];
  }
  return [
    isSaved
      ? {
          label: t('materials.offline.remove'),
          icon: CloudOff,
          onPress: () => removeOfflineMaterials(ownerKey),
        }
      : {
          label: t('materials.offline.save'),
          icon: CircleArrowDown,
          onPress: requireOnline(() => {
            saveOfflineMaterials(ownerKey, [material]);
            return prefetchMaterials(material.courseId);
          }),
        },
  ];
}

function MaterialMenu({
  material,
  openSheet,
  onChangeSheet,
}: MaterialMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const shareMutation = useShareMaterialMutation();
  const deleteMutation = useDeleteMaterialMutation();
  const offlineActions = useOfflineAction(material);
  if (!material) {
    return null;
  }

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('materials.delete.title'),
      message: t('materials.delete.message', { title: material.title }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate(material, {
        onSuccess: () => showToast(t('materials.delete.done')),
      });
    }
  };

  const actions: SheetAction[] = [
    {
      label: t('common.actions.share'),
      description: material.mediaId ? t('materials.menu.shareNote') : undefined,
      icon: Share,
      onPress: () => shareMutation.mutate(material),
    },
    ...offlineActions,
    {
      label: t('materials.menu.rename'),
      icon: Pencil,
      onPress: requireOnline(() => onChangeSheet('rename')),
    },
    {
      label: t('common.actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: requireOnline(confirmDeletion),
    },
  ];
  return (
    <>
      <ActionSheet
        isVisible={openSheet === 'actions'}
        title={material.title}
        actions={actions}
        onClose={() => onChangeSheet(null)}
      />
      <RenameMaterialSheet
        material={material}
        isVisible={openSheet === 'rename'}
        onClose={() => onChangeSheet(null)}
      />
    </>
  );
}

/** One menu for all rows of a list. Render `menu` once, outside the recycled rows. */
export function useMaterialMenu(): {
  openMenu(material: Material): void;
  menu: ReactElement;
} {
  const [material, setMaterial] = useState<Material | null>(null);
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const openMenu = useCallback((selected: Material) => {
    setMaterial(selected);
    setOpenSheet('actions');
  }, []);
  return {
    openMenu,
    menu: (
      <MaterialMenu
        material={material}
        openSheet={openSheet}
        onChangeSheet={setOpenSheet}
      />
    ),
  };
}
