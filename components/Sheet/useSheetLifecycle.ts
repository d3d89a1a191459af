import type { BottomSheetModal } from "@gorhom/bottom-sheet";
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useRef } from "react";
import { BackHandler, Keyboard, Platform } from "react-native";

interface SheetLifecycle {
  modalRef: RefObject<BottomSheetModal | null>;
  handleDismiss: () => void;
}

/** Presents the modal on mount, dismisses it on unmount, and handles Android's back button. */
export function useSheetLifecycle(onClose: () => void, isBusy: boolean): SheetLifecycle {
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  const handleBackPress = useEffectEvent(() => {
    if (!isBusy) onClose();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, []);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation that follows an unmount.
    const isMounted = modalRef.current !== null;
    if (isMounted) onClose();
  }

  return { modalRef, handleDismiss };
}
