import type { Coordinates, PinPrecision } from '../contracts/events';

const KM_PER_DEGREE = 111.2;

/** How far from a pin the real spot may well be. */
export const DOUBT_KM: Record<PinPrecision, number> = {
  exact: 0,
  street: 0,
  postcode: 3,
  town: 5,
};

export function isOnEarth({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
}

/** Treats the ground as flat, which is close enough within a region. */
export function offsetKm(
  from: Coordinates,
  to: Coordinates,
): { east: number; north: number } {
  const degreesEast = ((to.lng - from.lng + 540) % 360) - 180;
  return {
    east: degreesEast * KM_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180),
    north: (to.lat - from.lat) * KM_PER_DEGREE,
  };
}

export function distanceKm(from: Coordinates, to: Coordinates): number {
  const { east, north } = offsetKm(from, to);
  return Math.hypot(east, north);
}
