import { sql } from 'drizzle-orm';
import { useSampleBusiness } from '../../test/sample-business';
import { tableNames } from '../backup/tables';
import { rowsOf } from './database';
import { sqlFailure } from './sql-failure';

const { server, sample } = useSampleBusiness();

const words = (text: string) => text.trim().split(/\s+/);

const SERVER_ONLY = words(
  'sessions sign_in_challenges sign_in_counters media_files',
);
const EMPLOYEES_READ =
  words(`businesses checklist_templates warranty_covers care_schedules equipment
  inventory_items batches menu_items menu_options menu_sizes offered_options recipe_lines events event_assignments`);
const EMPLOYEES_WRITE =
  words(`checklist_runs daily_logs stock_levels stock_movements faults maintenance_logs
  status_changes availability photos idempotency_keys`);
// Any table that is not named above is for owners alone.

let tables: string[];

/** Which of the four statements reach a row of the sample business. */
async function reach({ member }, table: string) {
  const [{ row }] = await server.sql(
    `select to_jsonb(t)::text as row from ${table} t limit 1`,
  );
  const columns = (
    await server.sql(
      `select quote_ident(attname) as name from pg_attribute where attrelid = '${table}'::regclass and attnum > 0 and attgenerated = ''`,
    )
  ).map(({ name }) => name);
  const [target, all, first] = [table, columns.join(), columns[0]].map((text) =>
    sql.raw(text),
  );
  const statements = {
    select: sql`select 1 from ${target}`,
    insert: sql`insert into ${target} (${all}) overriding system value select ${all} from json_populate_record(null::${target}, ${row}::text::json) returning 1`,
    update: sql`update ${target} set ${first} = ${first} returning 1`,
    delete: sql`delete from ${target} returning 1`,
  };

  const reached: string[] = [];
  for (const [verb, statement] of Object.entries(statements)) {
    await server.database
      .asMember(member.id, 'write', async (tx) => {
        if ((await rowsOf(tx, statement)).length > 0) reached.push(verb);
        throw Object.assign(new Error('Undo'), { code: 'undo' });
      })
      .catch((error) => {
        const code = String(sqlFailure(error).code);
        // A constraint is checked only once the policy has let the row through.
        if (code.startsWith('23')) reached.push(verb);
        else if (code !== 'undo' && code !== '42501') throw error;
      });
  }
  return reached;
}

beforeAll(async () => {
  await sample.owner.post(
    '/vendors',
    { name: 'Keyed' },
    { 'Idempotency-Key': crypto.randomUUID() },
  );
  await server.signInLink(sample.owner.member.email);
  tables = await tableNames(server.database.system);
});

it('has row policies on every table', async () => {
  expect(
    await server.sql(`select relname from pg_class c where relkind = 'r' and relnamespace = 'public'::regnamespace
      and not (relrowsecurity and exists (select from pg_policy where polrelid = c.oid))`),
  ).toEqual([]);
});

it("lets an owner read all but the server's own tables", async () => {
  for (const table of tables) {
    expect([table, await reach(sample.owner, table)]).toEqual([
      table,
      SERVER_ONLY.includes(table) ? [] : expect.arrayContaining(['select']),
    ]);
  }
});

it('gives an employee only their share', async () => {
  for (const table of tables.filter(
    (each) => !EMPLOYEES_WRITE.includes(each),
  )) {
    expect([table, await reach(sample.employee, table)]).toEqual([
      table,
      EMPLOYEES_READ.includes(table) ? ['select'] : [],
    ]);
  }
  expect(await reach(sample.employee, 'stock_levels')).toEqual([
    'select',
    'insert',
    'update',
  ]);
});

it('gives a deactivated owner nothing', async () => {
  const former = await server.addMember(sample.owner, { role: 'owner' });
  await sample.owner.post(`/members/${former.member.id}/deactivate`);
  for (const table of tables)
    expect([table, await reach(former, table)]).toEqual([table, []]);
});

it("gives another business's owner nothing but their own first rows", async () => {
  const { owner } = await server.newBusiness();
  for (const table of tables) {
    if (['businesses', 'business_pricing', 'members'].includes(table)) {
      expect(await server.sqlAs(owner, `select 1 from ${table}`)).toHaveLength(
        1,
      );
    } else {
      expect([table, await reach(owner, table)]).toEqual([table, []]);
    }
  }
});

it('gives no rows to a read that could not take on its role', async () => {
  await expect(
    server.database.transaction(
      'read',
      (tx) => rowsOf(tx, sql`select * from businesses`),
      'set local role no_such_role',
    ),
  ).rejects.toThrow('no_such_role');
});
