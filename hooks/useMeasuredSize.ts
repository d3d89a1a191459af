import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";

interface MeasuredSize {
  width: number;
  height: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Returns the size of the view that receives `onLayout`, or the window's until it is measured. */
export function useMeasuredSize(): MeasuredSize {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState({ width: windowSize.width, height: windowSize.height });

  function onLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A view on an inactive screen can report a width of 0.
    if (width > 0) setSize({ width, height });
  }

  return { ...size, onLayout };
}
