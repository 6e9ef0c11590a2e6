import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  tone: 'success' | 'error';
}

export const useToast = create<{ message: ToastMessage | null }>(() => ({
  message: null,
}));

export function showToast(
  text: string,
  tone: ToastMessage['tone'] = 'success',
): void {
  useToast.setState({ message: { text, tone } });
}
