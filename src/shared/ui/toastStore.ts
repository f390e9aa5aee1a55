import { create } from "zustand";

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
  /** The height of the focused screen's footer, or 0 if it has none. */
  footerHeight: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, footerHeight: 0 }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

export function setFooterHeight(footerHeight: number): void {
  useToastStore.setState({ footerHeight });
}
