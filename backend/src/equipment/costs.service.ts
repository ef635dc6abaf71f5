import type {
  Equipment,
  FleetTotals,
  MonthlyUpkeep,
  OwnershipCosts,
} from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { fleetValue, ownershipCosts } from '@coffee-cart/core/equipment';
import { sum, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { Injectable } from '@nestjs/common';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { jsonList, readJson } from '../database/json';
import { equipment, faults, maintenanceLogs as logs } from './equipment.schema';
import { readEquipment } from './machine-rows';
import { claims, logCosts } from './money.schema';

const COSTLIEST_SHOWN = 5;

const spent = sql<Decimal>`trim_scale(sum(${logCosts.cost}))::text`;
const costedLogs = sql`${logs} join ${logCosts} on ${logCosts.id} = ${logs.id} and ${logCosts.cost} > 0`;

function upkeepByMonth(chosen: SQL): SQL<MonthlyUpkeep[]> {
  const month = sql<CalendarDate>`date_trunc('month', ${logs.date}::timestamp)::date`;
  return jsonList(
    { month, amount: spent },
    sql`${costedLogs} where ${chosen} group by 1`,
  );
}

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
    const upkeep = await readJson(tx, upkeepByMonth(eq(logs.equipmentId, id)));
    const recovered = await readJson(
      tx,
      recoveries(eq(faults.equipmentId, id)),
    );
    return ownershipCosts(
      { purchase: purchasePrice, upkeep, recovered },
      today,
    );
  }

  async totals(scope: Scope): Promise<FleetTotals> {
    const { tx, today } = scope;
    const fleet = await readEquipment(scope);
    const prices = fleet.flatMap(({ purchasePrice }) => purchasePrice ?? []);
    const spending = {
      purchase: prices.length > 0 ? toDecimal(sum(prices)) : null,
      upkeep: await readJson(tx, upkeepByMonth(sql`true`)),
      recovered: await readJson(tx, recoveries(sql`true`)),
    };
    const costliest = jsonList(
      { id: equipment.id, name: equipment.name, upkeep: spent },
      sql`${costedLogs} join ${equipment} on ${equipment.id} = ${logs.equipmentId}
        group by ${equipment.id} order by sum(${logCosts.cost}) desc
        limit ${COSTLIEST_SHOWN}`,
    );
    return {
      ...fleetValue(fleet),
      costs: ownershipCosts(spending, today),
      costliest: await readJson(tx, costliest),
    };
  }
}
