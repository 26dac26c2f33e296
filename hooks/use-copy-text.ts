import { setStringAsync } from "expo-clipboard";

import { usePresentToast } from "./use-stores";

export function useCopyText(): (text: string, successMessage: string) => Promise<void> {
  const presentToast = usePresentToast();
  return async (text, successMessage) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    presentToast(
      isCopied
        ? { message: successMessage }
        : { message: "Could not copy to the clipboard", isFailure: true },
    );
  };
}
