import { Injectable } from '@nestjs/common';
import type { Scope } from '../../common/scope';
import { VendorsService } from '../../vendors/vendors.service';
import type { Writes } from '../planning/report';
import { VendorBook } from '../planning/vendors';
import { inChunks, stepsOf, type PreparedImport } from './importer';

/** The vendors that the rows of a file name. */
@Injectable()
export class NamedVendors {
  constructor(private readonly vendors: VendorsService) {}

  async load(scope: Scope): Promise<VendorBook> {
    return new VendorBook(await this.vendors.all(scope));
  }

  /** Adds the new vendors first, then saves the rows with their vendors' ids. */
  stepsFor<Values extends { vendor?: string }>(
    book: VendorBook,
    writes: Writes<Values>,
    saveMany: (scope: Scope, some: Writes<Values>) => Promise<unknown>,
  ): Pick<PreparedImport, 'newVendors' | 'steps'> {
    const newVendors = book.missingFrom([...writes.create, ...writes.update]);
    const steps = [
      ...inChunks(newVendors).map((names) => ({
        records: 0,
        save: async (scope: Scope) =>
          book.add(await this.vendors.createMany(scope, names)),
      })),
      ...stepsOf(writes, (scope, { create, update }) =>
        saveMany(scope, {
          create: create.map((values) => book.resolve(values)),
          update: update.map((values) => book.resolve(values)),
        }),
      ),
    ];
    return { newVendors, steps };
  }
}
