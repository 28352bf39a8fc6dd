import { useWindowDimensions } from 'react-native';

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
