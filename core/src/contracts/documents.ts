import type { CalendarDate, ExpiryState } from '../dates';

export const DOCUMENT_TYPES = [
  'permit',
  'license',
  'insurance',
  'contract',
  'other',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export interface BusinessDocument {
  id: string;
  type: DocumentType;
  title: string;
  issuer: string | null;
  issueDate: CalendarDate | null;
  expiryDate: CalendarDate | null;
  status: ExpiryState;
  /** Its first image. */
  photoKey: string | null;
}

export interface CreateDocument {
  title: string;
  type?: DocumentType;
  issuer?: string | null;
  issueDate?: CalendarDate | null;
  expiryDate?: CalendarDate | null;
}

export type UpdateDocument = Partial<CreateDocument>;

export interface DocumentAlert {
  id: string;
  title: string;
  expiryDate: CalendarDate;
  status: Exclude<ExpiryState, 'valid'>;
}

/** For Home: what has expired or soon will, the earliest first. */
export interface DocumentsSummary {
  expired: number;
  expiring: number;
  items: DocumentAlert[];
}
