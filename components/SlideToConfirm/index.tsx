import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import SwipeButton from "rn-swipe-button";
import { GradientFill } from "@/components/GradientFill";
import { Icon } from "@/components/Icon";
import { FONTS, MAX_COMPACT_FONT_SCALE, TYPE_SCALE } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

const TRACK_HEIGHT = 60;
const THUMB_SIZE = 50;

interface SlideToConfirmProps {
  label: string;
  onConfirm: () => void;
}

function ThumbIcon(): ReactElement {
  return <Icon name="arrow-right" color="onAccent" />;
}

/** With a screen reader on, a double tap confirms. */
export function SlideToConfirm({ label, onConfirm }: SlideToConfirmProps): ReactNode {
  const { colors } = useTheme();
  // A new key returns the thumb to its start, so that a failed action can be retried.
  const [attemptCount, setAttemptCount] = useState(0);

  function handleSwipeSuccess(): void {
    setAttemptCount(attemptCount + 1);
    onConfirm();
  }

  return (
    <View style={styles.track}>
      <GradientFill borderRadius={TRACK_HEIGHT / 2} />
      <SwipeButton
        key={attemptCount}
        title={label}
        titleColor={colors.onAccent}
        titleFontSize={TYPE_SCALE.body.fontSize}
        titleMaxFontScale={MAX_COMPACT_FONT_SCALE}
        titleStyles={styles.title}
        height={THUMB_SIZE}
        containerStyles={styles.rail}
        railBackgroundColor="transparent"
        railBorderColor="transparent"
        railFillBackgroundColor={colors.onAccent}
        railFillBorderColor={colors.onAccent}
        thumbIconBackgroundColor={colors.thumb}
        thumbIconBorderColor={colors.thumb}
        thumbIconComponent={ThumbIcon}
        onSwipeSuccess={handleSwipeSuccess}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { minHeight: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  rail: { minHeight: THUMB_SIZE + 2, marginVertical: 4, marginLeft: 7, borderWidth: 0 },
  title: { fontFamily: FONTS.bold },
});
