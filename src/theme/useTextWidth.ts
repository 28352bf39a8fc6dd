import { useWindowDimensions, type TextStyle } from 'react-native';

const NARROW_WIDTH = 360;

/** Below this width, two columns of text no longer fit side by side. */
const STACKED_LAYOUT_WIDTH = 290;

/** The window's width in points of text at its default size: large text makes it smaller. */
export function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export function useIsStackedLayout(): boolean {
  return useTextWidth() < STACKED_LAYOUT_WIDTH;
}

/** Keeps the groups of an IBAN or reference apart, and the 27 digits of a QR reference on one line. */
export function usePaymentCodeStyle(): TextStyle {
  return { fontSize: useTextWidth() < NARROW_WIDTH ? 13 : 15, fontVariant: ['tabular-nums'] };
}
