import { skipToken, useQuery } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import type { DisplayMessage } from '../../services/chat/timeline';

/** The URL of a message's media or, until it is sent, the URI of its local file. */
export function useMessageFileUri({
  media,
  outboxItem,
}: DisplayMessage): string | null {
  const { files } = useDevice();
  const key = outboxItem?.file?.key;
  const localUri = useQuery({
    queryKey: ['outboxFile', key],
    queryFn: key ? () => files.getUri(key) : skipToken,
    staleTime: 'static',
  }).data;
  return media?.url ?? localUri ?? null;
}
