import { defineStore, useAppContext } from './appContext';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface ToastContent {
  message: string;
  action?: ToastAction;
}

interface ToastState {
  toast: ToastContent | null;
  showToast: (message: string, action?: ToastAction) => void;
  hideToast: () => void;
}

export const getToastStore = defineStore<ToastState>((_context, set) => ({
  toast: null,
  showToast: (message, action) => set({ toast: { message, action } }),
  hideToast: () => set({ toast: null }),
}));

export function useShowToast(): ToastState['showToast'] {
  return getToastStore(useAppContext()).getState().showToast;
}
