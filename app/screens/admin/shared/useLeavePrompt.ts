import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";

interface LeavePrompt {
  isOpen: boolean;
  /** Performs the navigation that opened the prompt. */
  confirmLeave: () => void;
  closePrompt: () => void;
  /** Lets the next navigation through without a prompt. */
  disablePrompt: () => void;
}

/** Intercepts every exit while `needsConfirmation`, including Android back and iOS swipe. */
export function useLeavePrompt(needsConfirmation: boolean): LeavePrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(needsConfirmation, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isOpen: blockedAction !== null,
    confirmLeave: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    closePrompt: () => setBlockedAction(null),
    disablePrompt: () => {
      isDisabledRef.current = true;
    },
  };
}
