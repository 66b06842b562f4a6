import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { createContext, useContext, useMemo } from 'react';

export interface ToastMessage {
  text: string;
  icon: LucideIcon;
}

/** Sets the current toast; null hides it. The value is null outside the unlocked vault. */
export const ToastContext = createContext<
  ((message: ToastMessage | null) => void) | null
>(null);

interface ToastActions {
  showToast: (text: string, icon: LucideIcon) => void;
  showError: (text: string) => void;
}

export function useToast(): ToastActions {
  const showMessage = useContext(ToastContext);
  if (!showMessage) {
    throw new Error('ToastContext has no provider');
  }
  return useMemo(
    () => ({
      showToast: (text, icon) => showMessage({ text, icon }),
      showError: (text) => showMessage({ text, icon: CircleAlert }),
    }),
    [showMessage],
  );
}
