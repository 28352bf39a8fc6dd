import { clamp } from 'es-toolkit/math/clamp';

import type { Size } from '../../src/domain/geometry';
import { transformField, type Field, type Random } from './random';

/** Uneven room light with vignetting and, half of the time, a soft shadow. */
export function createRoomLight(frame: Size, random: Random): Field {
  const exposure = random.getNumber(0.62, 0.95);
  const vignetting = random.getNumber(0, 0.6);
  const slopeX = random.getNumber(-0.2, 0.2);
  const slopeY = random.getNumber(-0.2, 0.2);
  const light: Field = (x, y) => {
    const u = x / frame.width - 0.5;
    const v = y / frame.height - 0.5;
    return exposure * (1 + slopeX * u + slopeY * v - vignetting * (u * u + v * v));
  };
  if (random.getBoolean(0.5)) return light;
  return addShadow(light, random.getNumber(15, 80), frame, random);
}

/** A straight shadow edge across the frame, or the corner of the shadow that a phone casts. */
export function addShadow(light: Field, penumbraWidth: number, frame: Size, random: Random): Field {
  const strength = random.getNumber(0.15, 0.55);
  const hasCorner = random.getBoolean(0.5);
  const origin = {
    x: frame.width * random.getNumber(0.15, 0.85),
    y: frame.height * random.getNumber(0.15, 0.85),
  };
  // A shadow parallel to an edge of the page is the easiest to mistake for that edge.
  const quarterTurns = random.pickItem([random.getNumber(0, 4), random.pickItem([0, 1, 2, 3])]);
  const getOpacity = transformField(
    (x, y) => clamp((hasCorner ? Math.min(x, y) : x) / penumbraWidth, 0, 1),
    (quarterTurns * Math.PI) / 2,
    origin,
  );
  return (x, y) => light(x, y) * (1 - strength * getOpacity(x, y));
}
