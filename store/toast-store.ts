import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  detail?: string | null;
  isFailure?: boolean;
}

export interface ToastState {
  /** The ID makes a repeated message restart its timer. */
  toast: (Toast & { id: number }) | null;
  presentToast(toast: Toast): void;
  dismissToast(): void;
}

export function createToastStore(): StoreApi<ToastState> {
  let toastCount = 0;
  return createStore((set) => ({
    toast: null,
    presentToast(toast) {
      toastCount += 1;
      set({ toast: { ...toast, id: toastCount } });
    },
    dismissToast: () => set({ toast: null }),
  }));
}

/** Resolves with whether the write succeeded. The error is not shown: it could quote the value. */
export async function reportFailedWrite(
  toastStore: StoreApi<ToastState>,
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    toastStore.getState().presentToast({
      message: "Could not save to this device",
      detail: "Nothing was changed. Check its free storage and try again.",
      isFailure: true,
    });
    return false;
  }
}
