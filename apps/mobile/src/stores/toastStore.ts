import { create } from 'zustand';

interface Toast {
  message: string;
  failed: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Says for a few seconds, over whichever screen is open, how something ended. */
export const showToast = (message: string, { failed = false } = {}) =>
  useToastStore.setState({ toast: { message, failed } });

export const hideToast = () => useToastStore.setState({ toast: null });
