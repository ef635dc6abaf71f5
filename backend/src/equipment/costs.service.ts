import type {
  Equipment,
  FleetTotals,
  OwnershipCosts,
} from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import {
  fleetValue,
  ownershipCosts,
  valueOn,
} from '@coffee-cart/core/equipment';
import { sum, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { Injectable } from '@nestjs/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { jsonList, jsonOf, readJson, readRows } from '../database/json';
import { equipment, faults, maintenanceLogs as logs } from './equipment.schema';
import {
  financeFields,
  statusFields,
  withFinances,
  withLatestChange,
} from './machine-rows';
import { claims, logCosts } from './money.schema';

const COSTLIEST_SHOWN = 5;

const spent = sql<Decimal>`trim_scale(sum(cost))::text`;
const month = sql<CalendarDate>`date_trunc('month', date::timestamp)::date`;
const costedLogs = sql`${logs} join ${logCosts} on ${logCosts.id} = ${logs.id} and ${logCosts.cost} > 0`;

function recoveries(chosen: SQL): SQL<Decimal> {
  return sql`(select coalesce(sum(${claims.amountRecovered}), 0)::text
    from ${claims} join ${faults} on ${faults.id} = ${claims.id} where ${chosen})`;
}

@Injectable()
export class CostsService {
  async of(
    { tx, today }: Scope,
    { id, purchasePrice = null }: Equipment,
  ): Promise<OwnershipCosts> {
    const { upkeep, recovered } = await readJson(
      tx,
      jsonOf({
        upkeep: jsonList(
          { month, amount: spent },
          sql`${costedLogs} where ${eq(logs.equipmentId, id)} group by 1`,
        ),
        recovered: recoveries(eq(faults.equipmentId, id)),
      }),
    );
    return ownershipCosts(
      { purchase: purchasePrice, upkeep, recovered },
      today,
    );
  }

  async totals({ tx, today }: Scope): Promise<FleetTotals> {
    const { id, name, purchaseDate } = equipment;
    const fleet = await readRows(
      tx,
      { status: statusFields.status, purchaseDate, ...financeFields },
      sql`${withLatestChange} ${withFinances}`,
    );
    const { upkeep, recovered, costliest } = await readJson(
      tx,
      jsonOf({
        upkeep: jsonList({ month, amount: spent }, sql`paid group by 1`),
        recovered: recoveries(sql`true`),
        costliest: jsonList(
          { id, name, upkeep: sql<Decimal>`trim_scale(total)::text` },
          sql`(select equipment_id, sum(cost) as total from paid group by 1
              order by 2 desc limit ${COSTLIEST_SHOWN}) most
            join ${equipment} on ${id} = equipment_id order by total desc`,
        ),
      }),
      sql`with paid as (select equipment_id, date, cost from ${costedLogs})`,
    );
    const prices = fleet.flatMap(({ purchasePrice }) => purchasePrice ?? []);
    const purchase = prices.length > 0 ? toDecimal(sum(prices)) : null;
    return {
      ...fleetValue(
        fleet.map((each) => ({ status: each.status, ...valueOn(each, today) })),
      ),
      costs: ownershipCosts({ purchase, upkeep, recovered }, today),
      costliest,
    };
  }
}
