import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { fitInto, type Size } from '../../domain/geometry';

interface FittedBoxProps {
  proportions: Size;
  margin?: number;
  renderContent: (size: Size) => ReactNode;
}

/** Fills the free space with the largest centred box that has `proportions`. */
export function FittedBox({ proportions, margin = 0, renderContent }: FittedBoxProps): ReactNode {
  const { width } = useWindowDimensions();
  const [container, setContainer] = useState<Size>({ width, height: width });
  const size = fitInto(proportions, container);
  return (
    <View
      style={[styles.container, { margin }]}
      onLayout={({ nativeEvent }) => setContainer(nativeEvent.layout)}
    >
      <View style={size}>{renderContent(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
