import { CloverStandIn } from '../src/demo/clover-stand-in';
import { Demo } from '../src/demo/demo';
import { seedDemo } from '../src/demo/seed-demo';
import { useServer } from './server';

/** A server that holds the demo's business, which has rows in every table. */
export function useSampleBusiness(environment: Record<string, string> = {}) {
  let clover: CloverStandIn;
  const server = useServer(async () => {
    clover = await CloverStandIn.start();
    return { CLOVER_BASE_URL: clover.url, ...environment };
  });
  const sample: Demo = Object.create(Demo.prototype);
  beforeAll(async () => {
    Object.assign(sample, await seedDemo(server, server.clock, clover));
  }, 180_000);
  afterAll(() => clover.stop());
  return { server, sample };
}
