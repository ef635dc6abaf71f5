import {
  DOCUMENT_TYPES,
  type DocumentType,
} from '@coffee-cart/core/contracts/documents';
import type { ExpiryState } from '@coffee-cart/core/dates';
import type { Option } from '../../components/option';
import type { Tone } from '../../theme';

export const TYPE_LABELS: Record<DocumentType, string> = {
  permit: 'Permit',
  license: 'License',
  insurance: 'Insurance',
  contract: 'Contract',
  other: 'Other',
};

export const TYPE_OPTIONS: Option<DocumentType>[] = DOCUMENT_TYPES.map(
  (value) => ({ value, label: TYPE_LABELS[value] }),
);

export const STATUS_PILLS: Record<ExpiryState, { label: string; tone: Tone }> =
  {
    valid: { label: 'Valid', tone: 'success' },
    expiring: { label: 'Expiring', tone: 'warning' },
    expired: { label: 'Expired', tone: 'danger' },
  };
