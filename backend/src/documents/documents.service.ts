import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  BusinessDocument,
  CreateDocument,
  DocumentAlert,
  DocumentsSummary,
  UpdateDocument,
} from '@coffee-cart/core/contracts/documents';
import { addDays, expiryState } from '@coffee-cart/core/dates';
import { expiryProblem } from '@coffee-cart/core/documents';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { PageQuery } from '../common/dto';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { readRows } from '../database/json';
import { alphabetically } from '../database/paging';
import { deleteRecord, one, updateRecord } from '../database/records';
import { coverKeyOf } from '../photos/photos.schema';
import { documents } from './documents.schema';

const { businessId, ...stored } = getTableColumns(documents);
const columns = { ...stored, photoKey: coverKeyOf(documents.id) };

function withStatus(
  { today, business }: Scope,
  row: Omit<BusinessDocument, 'status'>,
): BusinessDocument {
  return {
    ...row,
    status: expiryState(row.expiryDate, today, business.expiryWarnDays),
  };
}

function checkDates(document: CreateDocument): void {
  const problem = expiryProblem(document);
  if (problem) throw new InvalidError({ expiryDate: problem });
}

@Injectable()
export class DocumentsService {
  async list(scope: Scope, query: PageQuery): Promise<Page<BusinessDocument>> {
    const page = alphabetically(documents.title, documents.id, query);
    const rows = await readRows(
      scope.tx,
      columns,
      sql`${documents} ${page.clauses()}`,
    );
    return page.of(
      rows.map((row) => withStatus(scope, row)),
      ({ title }) => title,
    );
  }

  async summary({ tx, today, business }: Scope): Promise<DocumentsSummary> {
    const { id, title, expiryDate } = documents;
    const rows = await tx
      .select({ id, title, expiryDate })
      .from(documents)
      .where(lte(expiryDate, addDays(today, business.expiryWarnDays)))
      .orderBy(expiryDate, title);
    const items = rows.map((row) => ({
      ...row,
      status: expiryState(row.expiryDate, today, business.expiryWarnDays),
    })) as DocumentAlert[];
    const expired = items.filter(({ status }) => status === 'expired').length;
    return { expired, expiring: items.length - expired, items };
  }

  async get(scope: Scope, id: string): Promise<BusinessDocument> {
    const query = scope.tx
      .select(columns)
      .from(documents)
      .where(eq(documents.id, id));
    return withStatus(scope, await one(query, 'document'));
  }

  async create(scope: Scope, input: CreateDocument): Promise<BusinessDocument> {
    checkDates(input);
    const query = scope.tx.insert(documents).values(input).returning(stored);
    return withStatus(scope, {
      ...(await one(query, 'document')),
      photoKey: null,
    });
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateDocument,
  ): Promise<BusinessDocument> {
    await updateRecord(scope.tx, documents, id, changes);
    // Checked as saved, so two edits at once can't pass one date each.
    const document = await this.get(scope, id);
    checkDates(document);
    return document;
  }

  async remove({ tx }: Scope, id: string): Promise<void> {
    await deleteRecord(tx, documents, id, 'document');
  }
}
