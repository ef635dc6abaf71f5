import type { CreateDocument } from '../contracts/documents';

/** Why a document's dates can't both be right, or nothing when they can. */
export function expiryProblem({
  issueDate,
  expiryDate,
}: Pick<CreateDocument, 'issueDate' | 'expiryDate'>): string | undefined {
  return issueDate && expiryDate && expiryDate < issueDate
    ? 'The expiry date is before the issue date.'
    : undefined;
}
