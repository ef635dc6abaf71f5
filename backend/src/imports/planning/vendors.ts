import type { Vendor } from '@coffee-cart/core/contracts/vendors';
import { nameKey } from './compare';

/** Rows name their vendor, who may not exist until the import is saved. */
export type WithVendor<Values> = Omit<Values, 'vendorId'> & { vendor?: string };

export class VendorBook {
  private readonly ids = new Map<string, string>();
  private readonly names = new Map<string, string>();

  constructor(vendors: readonly Vendor[]) {
    this.add(vendors);
  }

  add(vendors: readonly Vendor[]): void {
    for (const { id, name, archived } of vendors) {
      this.names.set(id, name);
      if (!archived || !this.idOf(name)) this.ids.set(nameKey(name), id);
    }
  }

  nameOf(id: string | null | undefined): string | undefined {
    return this.names.get(id ?? '');
  }

  /** The vendors that these rows name and that don't exist yet, once each. */
  missingFrom(rows: readonly { vendor?: string }[]): string[] {
    const missing = new Map<string, string>();
    for (const vendor of new Set(rows.flatMap((row) => row.vendor ?? []))) {
      const key = nameKey(vendor);
      if (!this.ids.has(key) && !missing.has(key)) missing.set(key, vendor);
    }
    return [...missing.values()];
  }

  /** Swaps a known vendor's name for its id. */
  resolve<Row extends { vendor?: string }>(
    row: Row,
  ): Row & { vendorId?: string } {
    const { vendor, ...values } = row;
    const vendorId = this.idOf(vendor);
    return vendorId
      ? ({ ...values, vendorId } as Row & { vendorId: string })
      : row;
  }

  private idOf(name: string | undefined): string | undefined {
    return name && this.ids.get(nameKey(name));
  }
}
