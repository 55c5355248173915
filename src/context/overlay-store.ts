import { createStore } from 'zustand/vanilla';

interface ToastRequest {
  message: string;
  isError?: boolean;
  actions?: readonly { label: string; onPress(): void }[];
}

interface DialogAction<Value extends string = string> {
  label: string;
  value: Value;
  variant?: 'primary' | 'tinted' | 'danger';
}

export interface DialogRequest<Value extends string = string> {
  title: string;
  message?: string;
  details?: readonly { label: string; caption?: string; value: string }[];
  actions: readonly DialogAction<Value>[];
  /** Null omits the dismiss button; the sheet's close button remains. */
  dismissLabel?: string | null;
}

interface OverlayState {
  toast?: ToastRequest;
  dialog?: DialogRequest & { close(value?: string): void };
  /** The action that opened the paywall, which resumes when Pro is bought there. */
  interruptedAction?: () => void;
}

/** Lets a follow-up dialog reuse the native modal, which does not retry a refused presentation. */
const DIALOG_UNMOUNT_DELAY_MS = 50;

export function createOverlayStore() {
  const state = createStore<OverlayState>(() => ({}));

  /** Resolves to the chosen action's value, or to `undefined` when the dialog is dismissed. */
  function showDialog<Value extends string>(
    request: DialogRequest<Value>,
  ): Promise<Value | undefined> {
    state.getState().dialog?.close();
    return new Promise((resolve) => {
      const close = (value?: string) => {
        setTimeout(() => {
          if (state.getState().dialog?.close === close) state.setState({ dialog: undefined });
        }, DIALOG_UNMOUNT_DELAY_MS);
        resolve(request.actions.find((action) => action.value === value)?.value);
      };
      state.setState({ dialog: { ...request, close } });
    });
  }

  return {
    state,
    showDialog,
    showToast: (toast: ToastRequest) => state.setState({ toast }),
    hideToast: () => state.setState({ toast: undefined }),
  };
}
