import { clamp } from 'es-toolkit/math/clamp';

import type { Size } from '../../src/domain/geometry';
import { interpolate, transformField, type Field, type Random } from './random';

export function createPlainTable(random: Random, minTone: number, maxTone: number): Field {
  const tone = random.getNumber(minTone, maxTone);
  const getMottling = random.createNoise(40);
  return (x, y) => tone + 0.01 * getMottling(x, y);
}

export function createTexturedTable(random: Random): Field {
  const tone = random.getNumber(0.25, 0.65);
  const getTexture = random.pickItem([createWood, createWood, createStone, createCloth])(random);
  // People tend to align a page with the table, which makes the grain parallel to its edges.
  const angle = random.pickItem([0, Math.PI / 2, random.getNumber(0, Math.PI)]);
  return transformField((x, y) => tone * (1 + getTexture(x, y)), angle);
}

function createWood(random: Random): Field {
  const strength = random.getNumber(0.08, 0.25);
  const plankWidth = random.getNumber(70, 300);
  const getWarp = random.createNoise(70);
  const getBand = random.createNoise(random.getNumber(6, 16), 150);
  const getGrain = random.createNoise(1.5, 25);
  return (x, y) => {
    const gapOpacity = Math.max(0, 1 - Math.abs((Math.abs(x) % plankWidth) - 2) / 1.5);
    const warpedX = x + 5 * getWarp(x, y);
    return strength * (getBand(warpedX, y) + 0.7 * getGrain(warpedX, y)) - 0.5 * gapOpacity;
  };
}

function createStone(random: Random): Field {
  const strength = random.getNumber(0.05, 0.25);
  const getSpeckle = random.createNoise(random.getNumber(1.5, 4));
  const getMottling = random.createNoise(20);
  return (x, y) => strength * (getSpeckle(x, y) + 0.5 * getMottling(x, y));
}

function createCloth(random: Random): Field {
  const strength = random.getNumber(0.03, 0.15);
  const frequency = random.getNumber(0.1, 0.5);
  const getWeave = random.createNoise(1.2);
  const getStripe = (position: number): number => clamp(4 * Math.sin(position * frequency), -1, 1);
  return (x, y) => strength * (getStripe(x) + getStripe(y)) + 0.06 * getWeave(x, y);
}

/** Pen, phone, cup and sticky note, in pixels. */
const CLUTTER_SHAPES = [
  { width: 150, height: 9, radius: 4 },
  { width: 150, height: 72, radius: 10 },
  { width: 84, height: 84, radius: 42 },
  { width: 70, height: 70, radius: 1 },
];

/** Puts an object on `table`, centered on the border of the frame. */
export function addClutter(table: Field, frame: Size, random: Random): Field {
  const { width, height, radius } = random.pickItem(CLUTTER_SHAPES);
  const tone = random.getNumber(0.05, 0.95);
  const center = random.pickItem([
    { x: random.pickItem([0, frame.width]), y: random.getNumber(0, frame.height) },
    { x: random.getNumber(0, frame.width), y: random.pickItem([0, frame.height]) },
  ]);
  const shape: Field = (x, y) => {
    const distanceX = Math.max(0, Math.abs(x) - width / 2 + radius);
    const distanceY = Math.max(0, Math.abs(y) - height / 2 + radius);
    return clamp(radius - Math.sqrt(distanceX ** 2 + distanceY ** 2), 0, 1);
  };
  const getOpacity = transformField(shape, random.getNumber(0, Math.PI), center);
  return (x, y) => interpolate(table(x, y), tone, getOpacity(x, y));
}
