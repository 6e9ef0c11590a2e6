import { create } from 'zustand';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Text that the teacher must type before confirming. */
  requiredText?: string;
}

export interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

export const useConfirmation = create<{ request: ConfirmationRequest | null }>(
  () => ({ request: null }),
);

/** Shows a dialog, and resolves to the answer once it has closed. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  if (useConfirmation.getState().request) {
    return Promise.resolve(false);
  }
  return new Promise(resolve =>
    useConfirmation.setState({ request: { ...options, resolve } }),
  );
}

/** Removes the open dialog, whose request resolves to false. */
export function cancelConfirmation(): void {
  useConfirmation.getState().request?.resolve(false);
  useConfirmation.setState({ request: null });
}
