import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { FileReference } from '../../services/media/download';
import { getMaterialFile } from '../../store/offlineFiles';
import type { Material } from '../queries/materials';

/** Returns the function that opens any stored file, such as a chat attachment. */
export function useOpenMedia(): (file: FileReference) => void {
  const navigation = useNavigation();
  return useCallback(
    file => navigation.navigate('MediaViewer', { file }),
    [navigation],
  );
}

export function useOpenMaterial(): (material: Material) => void {
  const navigation = useNavigation();
  return useCallback(
    material => {
      const file = getMaterialFile(material);
      if (file) {
        navigation.navigate('MediaViewer', { file, material });
      } else {
        navigation.navigate('LinkPlayer', { material });
      }
    },
    [navigation],
  );
}
