import fc from 'fast-check';
import { ApiError } from '../api/errors';
import { isMissingFrom, isWaiting, type QueueEntry } from './queue-entry';
import { WriteQueue } from './write-queue';

/** What becomes of one request. A number is an error status. */
type Fate =
  'delivered' | 'request lost' | 'reply lost' | 'killed before reply' | number;

const failure = (status: number) =>
  new ApiError(status, { code: 'failed', message: `Error ${status}` });
const settle = async () => {
  for (let turn = 0; turn < 200; turn++) await null;
};

/** A device's disk, an unreliable network, and a server that honours idempotency keys. */
class World {
  disk = new Map<string, string>();
  diskFull = false;
  online = true;
  time = 1_000_000;
  taps = 0;
  applied: { tap: number; queuedMs: number }[] = [];
  photos: string[] = [];
  refused: string[] = [];
  private seen = new Set<string>();

  constructor(public fates: Fate[] = []) {}

  launch() {
    const app = {
      alive: true,
      entries: [] as readonly QueueEntry<any>[],
      queue: null! as WriteQueue,
    };
    const request = async (key: string, apply: () => void) => {
      const fate = this.fates.shift() ?? 'delivered';
      await null;
      if (typeof fate === 'number') throw failure(fate);
      if (fate !== 'request lost' && !this.seen.has(key)) {
        this.seen.add(key);
        apply();
      }
      if (fate === 'killed before reply') app.alive = false;
      if (fate !== 'delivered') throw failure(0);
    };
    app.queue = new WriteQueue({
      store: {
        getItem: async (key) => this.disk.get(key) ?? null,
        setItem: async (key, value) => {
          if (this.diskFull) throw new Error('Disk full');
          if (app.alive) this.disk.set(key, value);
        },
        removeItem: async (key) => void (app.alive && this.disk.delete(key)),
        entries: async () => [...this.disk].reverse(),
        clear: async () => this.disk.clear(),
      },
      now: () => ++this.time,
      newId: () => `key-${this.time}-${this.taps}`,
      canSend: () => app.alive && this.online,
      send: async ({ id, body }: QueueEntry<any>, queuedMs) => {
        await request(id, () => this.applied.push({ tap: body.tap, queuedMs }));
        return { id: `record-${body.tap}` };
      },
      sendPhoto: ({ ownerId }, { id }) =>
        request(id, () => this.photos.push(`${ownerId}/${id}`)),
      discardPhoto() {},
      onChange: (entries) => (app.entries = entries),
      onApplied() {},
      onRefused: (label) => this.refused.push(label),
      onStalled() {},
      onDiskError() {},
    });
    return app;
  }

  async tap({ queue }: { queue: WriteQueue }, photoCount = 0) {
    const tap = this.taps++;
    const images = Array.from({ length: photoCount }, (_, index) => ({
      id: `${tap}.${index}`,
      uri: '',
      width: 1,
      height: 1,
    }));
    await queue.add({
      kind: 'tap',
      label: `Tap ${tap}`,
      method: 'POST',
      path: '/taps',
      body: { tap },
      photos: { ownerType: 'fault', images },
    });
    return images.map(({ id }) => `record-${tap}/${id}`);
  }

  get order() {
    return this.applied.map(({ tap }) => tap);
  }
}

const upTo = (count: number) =>
  Array.from({ length: count }, (_, index) => index);
const mishaps = (...more: Fate[]) =>
  fc.array(
    fc.constantFrom<Fate>('delivered', 'request lost', 'reply lost', ...more),
    { maxLength: 40, size: 'max' },
  );
const steps = <T extends string>(...names: T[]) =>
  fc.array(fc.constantFrom(...names), { maxLength: 40, size: 'max' });

test('nothing is lost, doubled or reordered by dropped requests, dropped replies and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      mishaps('killed before reply', 500, 401, 429),
      steps('tap', 'tap with photos', 'retry', 'wait', 'restart', 'signal'),
      async (fates, script) => {
        const world = new World(fates);
        const photos: string[] = [];
        let app = world.launch();
        const restart = async () => {
          app.alive = false;
          app = world.launch();
          await app.queue.load();
        };
        for (const step of script) {
          if (step === 'restart' || !app.alive) await restart();
          if (step === 'signal') world.online = !world.online;
          if (step === 'retry') void app.queue.flush();
          if (step === 'wait') await settle();
          if (step.startsWith('tap')) {
            photos.push(...(await world.tap(app, step === 'tap' ? 0 : 2)));
            // A tap made as the app dies was never confirmed to the person.
            if (
              ![...world.disk.values()].some((text) =>
                text.includes(`"tap":${world.taps - 1}}`),
              )
            ) {
              world.taps--;
              if (step !== 'tap') photos.splice(-2);
            }
          }
        }
        await settle();
        Object.assign(world, { online: true, fates: [] });
        await restart();
        await app.queue.flush();

        expect(world.order).toEqual(upTo(world.taps));
        expect(world.photos).toEqual(photos);
        expect(app.entries.filter(isWaiting)).toEqual([]);
      },
    ),
    { numRuns: 300 },
  ));

test('a read with the entries that it lacks laid over it counts each tap once', () =>
  fc.assert(
    fc.asyncProperty(
      mishaps(),
      steps('tap', 'read', 'retry', 'wait'),
      async (fates, script) => {
        const world = new World(fates);
        const app = world.launch();
        let cache = { count: 0, readAt: 0 };
        const fetchCount = async () => {
          await null;
          const count = world.applied.length;
          for (let turn = 0; turn < 20; turn++) await null;
          return count;
        };
        for (const step of script) {
          if (step === 'tap') await world.tap(app);
          if (step === 'retry') void app.queue.flush();
          if (step === 'wait') await settle();
          if (step === 'read') {
            app.queue.read(fetchCount).then(
              (count) => (cache = { count, readAt: ++world.time }),
              () => null,
            );
          }
          const missing = app.entries.filter((entry) =>
            isMissingFrom(entry, cache.readAt),
          );
          expect(cache.count + missing.length).toBe(world.taps);
        }
      },
    ),
    { numRuns: 300 },
  ));

test('a refusal drops its entry with a message, and the rest go on', async () => {
  const world = new World([404]);
  const app = world.launch();
  await world.tap(app, 1);
  await world.tap(app);
  await settle();

  expect(world.refused).toEqual(['Tap 0']);
  expect(world.order).toEqual([1]);
  expect(world.photos).toEqual([]);
});

test.each([401, 408, 429, 500, 503])('a %i keeps the entry', async (status) => {
  const world = new World([status]);
  const app = world.launch();
  await world.tap(app);
  await settle();
  expect(app.entries.filter(isWaiting)).toHaveLength(1);

  await app.queue.flush();
  expect(world.order).toEqual([0]);
});

test('a write tells the server how long it waited', async () => {
  const world = new World();
  const app = world.launch();
  world.online = false;
  await world.tap(app);
  await settle();
  Object.assign(world, { online: true, time: world.time + 3 * 3_600_000 });
  await app.queue.flush();

  expect(world.applied[0]!.queuedMs).toBeCloseTo(3 * 3_600_000, -1);
});

test('two tabs keep each other’s entries, and both may send them', async () => {
  const world = new World();
  const [left, right] = [world.launch(), world.launch()];
  world.online = false;
  for (const tab of [left, right, left, right]) await world.tap(tab);
  await settle();
  world.online = true;
  await Promise.all([left.queue.flush(), right.queue.flush()]);

  expect(world.order).toEqual([0, 1, 2, 3]);
});

test('a full disk does not stop a write from being sent', async () => {
  const world = new World(['request lost']);
  const app = world.launch();
  world.diskFull = true;
  await world.tap(app);
  await settle();
  await app.queue.flush();

  expect(world.order).toEqual([0]);
});
