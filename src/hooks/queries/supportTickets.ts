import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { api } from '../../services/api/client';

export interface TicketValues {
  subject: string;
  text: string;
}

/** Sends one ticket. A retry reuses its ID, so support receives it once. */
export function useSupportTicketMutation(): UseMutationResult<
  unknown,
  Error,
  TicketValues
> {
  const { generateId, system } = useDevice();
  const [id] = useState(generateId);
  const { deviceModel, operatingSystem, appVersion } = system;
  return useMutation({
    mutationFn: values =>
      api.post('/support-tickets', {
        body: { id, ...values, deviceModel, operatingSystem, appVersion },
      }),
    meta: { isSilent: true },
  });
}
