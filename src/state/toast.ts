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

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;

export const getToastStore = defineStore<ToastState>((_context, set) => {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function hideToast(): void {
    clearTimeout(timeoutId);
    set({ toast: null });
  }

  function showToast(message: string, action?: ToastAction): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(hideToast, action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    set({ toast: { message, action } });
  }

  return { toast: null, showToast, hideToast };
});

export function useShowToast(): ToastState['showToast'] {
  return getToastStore(useAppContext()).getState().showToast;
}
