import { computeDistanceM } from './distance.js';
import { unwrapRing } from './rings.js';
import { findSelfIntersection } from './selfIntersection.js';

const MAX_WALK_ACCURACY_M = 15;
const MIN_WALK_STEP_M = 5;
const MAX_OVERSHOOT_M = 30;

/**
 * Classifies a GPS fix taken while walking `ring` as 'accepted', 'inaccurate' or 'too_close'. A step shorter than
 * `accuracyM` cannot be told from noise, and would make edges cross while the walker stands still.
 */
export function classifyWalkFix({ position, accuracyM }, ring) {
  if (!Number.isFinite(accuracyM) || accuracyM > MAX_WALK_ACCURACY_M) return 'inaccurate';
  const isTooClose = ring.length > 0 && computeDistanceM(ring.at(-1), position) < Math.max(MIN_WALK_STEP_M, accuracyM);
  return isTooClose ? 'too_close' : 'accepted';
}

/**
 * Drops the last vertices of a walk that went up to 30 m past its start, when that is what makes `ring` cross itself.
 * Any other ring is returned unchanged.
 */
export function trimWalkOvershoot(ring) {
  for (let length = ring.length; length >= 3; length -= 1) {
    const trimmedRing = length === ring.length ? ring : ring.slice(0, length);
    if (!findSelfIntersection(unwrapRing(trimmedRing))) return trimmedRing;
    if (computeDistanceM(ring[length - 1], ring[0]) > MAX_OVERSHOOT_M) break;
  }
  return ring;
}
