import {
  parameterCount,
  pathOf,
  routesIn,
  type Route,
} from '../../test/routes';
import { useSampleBusiness } from '../../test/sample-business';
import { tableNames } from '../backup/tables';

const { server, sample } = useSampleBusiness();

const MONEY_FIELD =
  /"(\w*[cC]ost\w*|\w*[mM]argin\w*|profit|pack|payRate|purchasePrice|\w*[vV]alue|\w*[rR]ecovered|claims?|vendorId)":/;
const HOSTILE_VALUES = [
  'a\0b',
  '\ud800',
  'x'.repeat(12_000),
  -1,
  1e300,
  null,
  [[]],
  { constructor: null },
];
const SLOW = 240_000;

let routes: Route[];
let guarded: Route[];
/** Values for one path parameter, and for a parent with its child. */
const candidates: string[][][] = [[[]], [], []];

const call = (
  client,
  route: Route,
  values: string[] = [],
  body: unknown = route.body,
) => client.send(route.method, pathOf(route, values), body);

async function rowsOfSample() {
  const tables = await server.sql(
    `select table_name from information_schema.columns where column_name = 'business_id' and table_schema = 'public' order by 1`,
  );
  const rows = {};
  for (const { table_name } of tables) {
    rows[table_name] = await server.sql(
      `select t::text from ${table_name} t where business_id = '${sample.business.id}' order by 1`,
    );
  }
  return rows;
}

beforeAll(async () => {
  routes = routesIn(await server.anyone.get('/openapi.json'));
  guarded = routes.filter(({ audience }) => audience !== 'anyone');
  candidates[1].push([sample.day(-1)], ['equipment'], ['inventory'], ['menu']);
  for (const table of await tableNames(server.database.system)) {
    const [row] = await server.sql(`select * from ${table} limit 1`);
    if (!row?.id) continue;
    candidates[1].push([row.storage_key ?? row.id]);
    candidates[2].push([row.id, sample.day(0)]);
    for (const [column, parent] of Object.entries<string>(row)) {
      if (parent && /(?<!business|member)_id$/.test(column))
        candidates[2].push([parent, row.id]);
    }
  }
});

it('describes every route, and opens only sign-in and health to anyone', () => {
  expect(routes.length).toBeGreaterThan(100);
  expect(
    routes.filter((route) => !route.audience || parameterCount(route) > 2),
  ).toEqual([]);
  expect(
    routes
      .filter((route) => !guarded.includes(route))
      .map(({ name }) => name)
      .sort(),
  ).toEqual([
    'GET /auth/options',
    'GET /health',
    'POST /auth/request',
    'POST /auth/verify',
  ]);
});

it('refuses a caller with no token, and a deactivated member', async () => {
  const former = await server.addMember(sample.owner, { role: 'owner' });
  await sample.owner.post(`/members/${former.member.id}/deactivate`);
  for (const route of guarded) {
    const codes = [];
    for (const client of [server.anyone, former])
      codes.push((await (await call(client, route)).json()).code);
    expect([route.name, ...codes]).toEqual([
      route.name,
      'unauthenticated',
      'deactivated',
    ]);
  }
});

it(
  "closes owners' routes to an employee, and shows them no money on the rest",
  async () => {
    const faults: string[] = [];
    for (const route of guarded) {
      if (route.audience === 'owners') {
        const { status } = await call(sample.employee, route);
        if (status !== 403) faults.push(`${route.name} gave ${status}`);
      } else if (route.method === 'GET' && route.template !== '/photos/{key}') {
        for (const values of candidates[parameterCount(route)]) {
          const leak = MONEY_FIELD.exec(
            await (await call(sample.employee, route, values)).text(),
          );
          if (leak) faults.push(`${route.name} shows ${leak[1]}`);
        }
      }
    }
    expect(faults).toEqual([]);
  },
  SLOW,
);

it(
  "shows another business's owner nothing, and lets them change nothing",
  async () => {
    const stranger = (await server.newBusiness()).owner;
    const before = await rowsOfSample();
    const ids = new Set(JSON.stringify(before).match(/[0-9a-f-]{36}/g));
    const faults: string[] = [];

    for (const route of guarded.filter(
      ({ name }) => name !== 'POST /auth/sign-out',
    )) {
      for (const values of candidates[parameterCount(route)]) {
        const reply = await call(stranger, route, values);
        const shown = (await reply.text()).match(/[0-9a-f-]{36}/g) ?? [];
        const isTheirs = values.some((value) => ids.has(value));
        if (
          reply.status >= 500 ||
          (isTheirs && reply.ok) ||
          shown.some((id) => ids.has(id))
        ) {
          faults.push(`${route.name} gave ${reply.status}`);
        }
      }
    }
    expect([...new Set(faults)]).toEqual([]);
    expect(await rowsOfSample()).toEqual(before);
  },
  SLOW,
);

it(
  'refuses malformed, oversized and NUL-bearing input without failing',
  async () => {
    const faults: string[] = [];
    const survive = async (
      route: Route,
      what: string,
      sending: Promise<Response>,
    ) => {
      const reply = await sending;
      const text = await reply.text();
      const isClear = reply.ok || /^{"code":"\w+","message":"./.test(text);
      if (reply.status >= 500 || !isClear)
        faults.push(`${route.name}, ${what}: ${reply.status}`);
      return reply.status;
    };
    const sendRaw = (route: Route, body: string, type = 'application/json') =>
      fetch(`${server.url}${pathOf(route, ['menu'])}`, {
        method: route.method,
        headers: {
          Authorization: `Bearer ${sample.owner.token}`,
          'Content-Type': type,
        },
        body,
      });

    for (const route of routes) {
      const count = parameterCount(route);
      if (count > 0)
        await survive(
          route,
          'a NUL path',
          call(sample.owner, route, ['\0', '\0']),
        );
      if (route.body) {
        for (const raw of [
          '{"a":',
          '[1]',
          `{"a":${'['.repeat(9000)}${']'.repeat(9000)}}`,
        ]) {
          await survive(route, raw.slice(0, 8), sendRaw(route, raw));
        }
        await survive(
          route,
          'a broken form',
          sendRaw(route, '--x\r\n', 'multipart/form-data; boundary=x'),
        );
        expect(
          await survive(
            route,
            'size',
            sendRaw(route, `"${'x'.repeat(1_100_000)}"`),
          ),
        ).toBe(413);
      }
      if (Object.keys(route.allFields).length === 0) continue;

      let real: string[] = [];
      for (real of candidates[count]) {
        if (
          (await survive(
            route,
            'an example',
            call(sample.owner, route, real),
          )) !== 404
        )
          break;
      }
      for (const [field, valid] of Object.entries(route.allFields)) {
        for (const value of [valid, ...HOSTILE_VALUES]) {
          const sending = route.body
            ? call(sample.owner, route, real, { ...route.body, [field]: value })
            : sample.owner.send(
                route.method,
                pathOf(route, real, {
                  ...route.query,
                  [field]: JSON.stringify(value)
                    .replace(/"/g, '')
                    .replace('\\u0000', '\0'),
                }),
              );
          await survive(
            route,
            `${field} = ${JSON.stringify(value).slice(0, 20)}`,
            sending,
          );
        }
      }
    }
    expect(faults).toEqual([]);
  },
  SLOW,
);
