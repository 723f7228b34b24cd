import { create } from 'zustand';

export interface Toast {
  message: string;
  tone: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces any toast already showing. */
export function showToast(message: string, tone: Toast['tone'] = 'success', action?: Toast['action']): void {
  useToast.setState({ toast: { message, tone, action } });
}

export const dismissToast = (): void => useToast.setState({ toast: null });
