import { createContext, use, useState, type PropsWithChildren } from 'react';
import { Snackbar } from 'react-native-paper';

// Clears the tab bar and a screen's bottom bar.
const BOTTOM_OFFSET = 72;

const ToastContext = createContext<((message: string) => void) | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<string>();
  return (
    <ToastContext value={setMessage}>
      {children}
      {message && (
        <Snackbar
          key={message}
          visible
          onDismiss={() => setMessage(undefined)}
          wrapperStyle={{ bottom: BOTTOM_OFFSET }}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns the function that shows a short message. */
export function useToast(): (message: string) => void {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastProvider');
  }
  return showToast;
}
