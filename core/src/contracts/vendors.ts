export interface Vendor {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
  notes: string | null;
  /** Deleted, but kept because prices, equipment or receipts name it. */
  archived: boolean;
}

export interface CreateVendor {
  name: string;
  phone?: string | null;
  email?: string | null;
  notes?: string | null;
}

export type UpdateVendor = Partial<CreateVendor & { archived: boolean }>;
