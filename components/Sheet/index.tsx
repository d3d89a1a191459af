import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { type PropsWithChildren, type ReactNode, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { SPACING } from "@/constants/spacing";
import { SheetBackground, SheetHandle } from "./SheetFrame";
import { useSheetLifecycle } from "./useSheetLifecycle";

interface OpenSheetProps extends PropsWithChildren {
  title: string;
  /** Called when the user closes the sheet, and not when `isOpen` becomes false. */
  onClose: () => void;
  /** Prevents the user from closing the sheet. */
  isBusy?: boolean;
}

function ModalContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View role="dialog" aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** Renders inside the portal, where the bottom inset is the window's and not the screen's. */
function SheetContent({ title, onClose, isBusy, children }: OpenSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View style={styles.header}>
          <Text role="heading" variant="sheetTitle" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            variant="filled"
            accessibilityLabel="Close sheet"
            isDisabled={isBusy}
            onPress={onClose}
          />
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

function OpenSheet(props: OpenSheetProps): ReactNode {
  const { onClose, isBusy = false } = props;
  const insets = useSafeAreaInsets();
  // Fixed at mount: a change of `topInset` makes the library read a shared value during render.
  const [topInset] = useState(insets.top + SPACING.lg);
  const { modalRef, handleDismiss } = useSheetLifecycle(onClose, isBusy);
  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={isBusy ? "none" : "close"}
      />
    ),
    [isBusy],
  );
  return (
    <BottomSheetModal
      ref={modalRef}
      // The default, true, merges the content into one screen-reader element.
      accessible={false}
      // A content pan would cancel the drag of a picker wheel or of SlideToConfirm.
      enableContentPanningGesture={false}
      enablePanDownToClose={!isBusy}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={topInset}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      containerComponent={ModalContainer}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContent {...props} />
    </BottomSheetModal>
  );
}

/** `children` render in a portal at UiProvider and cannot read a context provided below it. */
export function Sheet({ isOpen, ...sheetProps }: OpenSheetProps & { isOpen: boolean }): ReactNode {
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  container: { pointerEvents: "box-none" },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginRight: -SPACING.xs },
  title: { flex: 1 },
});
