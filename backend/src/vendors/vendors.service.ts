import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CreateVendor,
  UpdateVendor,
  Vendor,
} from '@coffee-cart/core/contracts/vendors';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, not, sql } from 'drizzle-orm';
import type { Scope } from '../common/scope';
import { readRows } from '../database/json';
import { alphabetically } from '../database/paging';
import { deleteOrArchive, one, updateRecord } from '../database/records';
import type { VendorsQuery } from './dto/vendor.dto';
import { vendors } from './vendors.schema';

const { businessId, ...columns } = getTableColumns(vendors);

@Injectable()
export class VendorsService {
  async list({ tx }: Scope, query: VendorsQuery): Promise<Page<Vendor>> {
    const page = alphabetically(vendors.name, vendors.id, query);
    const shown = query.includeArchived ? undefined : not(vendors.archived);
    const rows = await readRows(
      tx,
      columns,
      sql`${vendors} ${page.clauses(shown)}`,
    );
    return page.of(rows, (vendor) => vendor.name);
  }

  all({ tx }: Scope): Promise<Vendor[]> {
    return tx.select(columns).from(vendors);
  }

  async createMany({ tx }: Scope, names: string[]): Promise<Vendor[]> {
    if (names.length === 0) return [];
    return tx
      .insert(vendors)
      .values(names.map((name) => ({ name })))
      .returning(columns);
  }

  get({ tx }: Scope, id: string): Promise<Vendor> {
    return one(
      tx.select(columns).from(vendors).where(eq(vendors.id, id)),
      'vendor',
    );
  }

  create({ tx }: Scope, input: CreateVendor): Promise<Vendor> {
    return one(tx.insert(vendors).values(input).returning(columns), 'vendor');
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateVendor,
  ): Promise<Vendor> {
    await updateRecord(scope.tx, vendors, id, changes);
    return this.get(scope, id);
  }

  remove({ tx }: Scope, id: string): Promise<void> {
    return deleteOrArchive(tx, vendors, id, 'vendor');
  }
}
