import { useWindowDimensions, type TextStyle } from 'react-native';

const NARROW_WIDTH = 360;
const MEDIUM_HEIGHT = 640;
const TALL_HEIGHT = 780;

/** Below this width, two columns of text no longer fit side by side. */
const STACKED_LAYOUT_WIDTH = 290;

/** The window's width in points of text at its default size: large text makes it smaller. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export function useIsNarrowLayout(): boolean {
  return useTextWidth() < NARROW_WIDTH;
}

/** How much room the window has for a picture besides a screen's main content. */
export function useHeightClass(): 'short' | 'medium' | 'tall' {
  const { height, fontScale } = useWindowDimensions();
  const textHeight = height / fontScale;
  if (textHeight >= TALL_HEIGHT) return 'tall';
  return textHeight >= MEDIUM_HEIGHT ? 'medium' : 'short';
}

export function useIsStackedLayout(): boolean {
  return useTextWidth() < STACKED_LAYOUT_WIDTH;
}

/** Keeps the groups of an IBAN or reference apart, and the 27 digits of a QR reference on one line. */
export function usePaymentCodeStyle(): TextStyle {
  return { fontSize: useIsNarrowLayout() ? 13 : 15, fontVariant: ['tabular-nums'] };
}
