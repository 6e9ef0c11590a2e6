import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDevice } from '../../device/DeviceContext';
import {
  listSmsRecipients,
  type SmsRecipient,
} from '../../utils/smsRecipients';

/** Reads the phone's contacts, which stay in memory only while a screen shows them. */
export function useSmsRecipientsQuery(
  hasPermission: boolean,
): UseQueryResult<SmsRecipient[]> {
  const { contacts } = useDevice();
  return useQuery({
    queryKey: ['smsRecipients'],
    queryFn: async () => listSmsRecipients(await contacts.list()),
    enabled: hasPermission,
    gcTime: 0,
  });
}
