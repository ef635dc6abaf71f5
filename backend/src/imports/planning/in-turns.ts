import { setImmediate } from 'node:timers/promises';

const TURN_MS = 20;

/** Goes through a long list, letting other requests in as it goes. */
export async function* inTurns<T>(things: Iterable<T>): AsyncGenerator<T> {
  let turnEnds = performance.now() + TURN_MS;
  for (const thing of things) {
    yield thing;
    if (performance.now() < turnEnds) continue;
    await setImmediate();
    turnEnds = performance.now() + TURN_MS;
  }
}
