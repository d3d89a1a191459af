import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";

interface DiscardPrompt {
  isOpen: boolean;
  /** Performs the navigation that opened the prompt. */
  confirmDiscard: () => void;
  closePrompt: () => void;
  /** Lets the next navigation through, once the edits are saved or the vehicle is deleted. */
  disablePrompt: () => void;
}

/** Intercepts every exit from the screen while `isDirty`, including Android back and iOS swipe. */
export function useDiscardPrompt(isDirty: boolean): DiscardPrompt {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    if (isDisabledRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isOpen: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    closePrompt: () => setBlockedAction(null),
    disablePrompt: () => {
      isDisabledRef.current = true;
    },
  };
}
