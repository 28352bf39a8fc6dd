import { clamp } from 'es-toolkit/math/clamp';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { CORNER_NAMES, isConvex, WHOLE_IMAGE } from '../../domain/cropping';
import type { Corners, Point, Size } from '../../domain/geometry';
import { useLocale } from '../../i18n/useLocale';
import { DARK_THEME, PAPER_COLORS } from '../../theme/colors';
import { RADII } from '../../theme/metrics';

export const HANDLE_SIZE = 48;

/** How far a screen reader moves a corner in one step, as a fraction of the image. */
const ACCESSIBLE_STEP = 0.02;

interface CornerHandleProps {
  name: keyof Corners;
  position: Point;
  size: Size;
  onMove: (distance: Point) => void;
}

function CornerHandle({ name, position, size, onMove }: CornerHandleProps): ReactNode {
  const { t } = useLocale();
  const gesture = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onUpdate: ({ changeX, changeY }) =>
      onMove({ x: changeX / size.width, y: changeY / size.height }),
  });

  function stepOutwards(step: number): void {
    const imageCorner = WHOLE_IMAGE[name];
    onMove({ x: imageCorner.x === 0 ? -step : step, y: imageCorner.y === 0 ? -step : step });
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t(`pages.corner.${name}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position.x * 100)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepOutwards(nativeEvent.actionName === 'increment' ? ACCESSIBLE_STEP : -ACCESSIBLE_STEP)
        }
        style={[styles.handle, { left: position.x * size.width, top: position.y * size.height }]}
      >
        <View style={styles.ring} />
      </View>
    </GestureDetector>
  );
}

interface CropOverlayProps {
  size: Size;
  corners: Corners;
  setCorners: Dispatch<SetStateAction<Corners>>;
}

/** Dims the image of `size` outside `corners`, and lets the user drag them. */
export function CropOverlay({ size, corners, setCorners }: CropOverlayProps): ReactNode {
  const outline = `M${CORNER_NAMES.map((name) => `${corners[name].x * size.width} ${corners[name].y * size.height}`).join('L')}Z`;

  function moveCorner(name: keyof Corners, distance: Point): void {
    setCorners((current) => {
      const { x, y } = current[name];
      const moved = {
        ...current,
        [name]: { x: clamp(x + distance.x, 0, 1), y: clamp(y + distance.y, 0, 1) },
      };
      return isConvex(moved) ? moved : current;
    });
  }

  return (
    <>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg {...size}>
          <Path
            d={`M0 0H${size.width}V${size.height}H0Z${outline}`}
            fillRule="evenodd"
            fill={DARK_THEME.colors.backdrop}
          />
          <Path d={outline} fill="none" stroke={DARK_THEME.colors.switchOn} strokeWidth={2} />
        </Svg>
      </View>
      {CORNER_NAMES.map((name) => (
        <CornerHandle
          key={name}
          name={name}
          position={corners[name]}
          size={size}
          onMove={(distance) => moveCorner(name, distance)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    margin: -HANDLE_SIZE / 2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: DARK_THEME.colors.switchOn,
    backgroundColor: `${PAPER_COLORS.paper}99`,
  },
});
