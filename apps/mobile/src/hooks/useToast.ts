import { useToast as useToastContainer } from 'react-native-toast-notifications';

interface Toasts {
  confirm: (message: string) => void;
  fail: (message: string) => void;
}

/** Toasts hide behind native modals. Those screens, and every refusal, use a Notice. */
export function useToast(): Toasts {
  const container = useToastContainer();
  return {
    confirm: (message) => container.show(message, { type: 'success' }),
    fail: (message) => container.show(message, { type: 'danger' }),
  };
}
