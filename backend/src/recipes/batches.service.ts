import { randomUUID } from 'node:crypto';
import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  Batch,
  CreateBatch,
  UpdateBatch,
} from '@coffee-cart/core/contracts/menu';
import {
  byId,
  Coster,
  findLoop,
  measuresOf,
  withRecords,
} from '@coffee-cart/core/costing';
import { toDecimalOrNull } from '@coffee-cart/core/numbers';
import { findRedundantSize } from '@coffee-cart/core/units';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { InvalidError, NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { one } from '../database/records';
import type { RecipesQuery } from './dto/recipe.dto';
import { nameSources, RecipeBookService } from './recipe-book.service';
import { refuseIfStale, resolveLines, revised } from './recipe-input';
import { RecipeUsesService } from './recipe-uses.service';
import { LoopError } from './recipes.errors';
import { batches } from './recipes.schema';
import { readBatches, writeBatches } from './stored-batches';

export interface BatchChanges {
  /** A new batch may bring its id, so that the others can name it. */
  create: readonly (CreateBatch & { id?: string })[];
  update: readonly (UpdateBatch & { id: string })[];
}

const blankBatch = (): Batch => ({
  id: randomUUID(),
  name: '',
  yieldQuantity: '1',
  yieldUnit: 'each',
  densityGPerMl: null,
  unitSizes: [],
  method: '',
  lines: [],
  archived: false,
  version: 0,
});

function withFields(
  batch: Batch | undefined,
  { lines, ...fields }: UpdateBatch,
): Batch {
  if (!batch) throw new NotFoundError('batch');
  const changed = revised(batch, fields);
  const redundant = findRedundantSize(changed);
  if (!redundant) return changed;
  throw new InvalidError({
    [`unitSizes.${redundant.index}.unit`]: redundant.message,
  });
}

@Injectable()
export class BatchesService {
  constructor(
    private readonly book: RecipeBookService,
    private readonly uses: RecipeUsesService,
  ) {}

  async list(
    scope: Scope,
    { includeArchived }: RecipesQuery,
  ): Promise<Page<Batch>> {
    const items = await this.read(
      scope,
      ({ archived }) => includeArchived || !archived,
    );
    return { items, next: null };
  }

  /** Archived batches too. */
  all(scope: Scope): Promise<Batch[]> {
    return this.read(scope, () => true);
  }

  get(scope: Scope, id: string): Promise<Batch> {
    return one(
      this.read(scope, (batch) => batch.id === id, [id]),
      'batch',
    );
  }

  async create(scope: Scope, input: CreateBatch): Promise<Batch> {
    const id = randomUUID();
    await this.saveMany(scope, { create: [{ ...input, id }], update: [] });
    return this.get(scope, id);
  }

  async update(scope: Scope, id: string, changes: UpdateBatch): Promise<Batch> {
    await this.book.takeTurn(scope);
    refuseIfStale(await this.get(scope, id), changes);
    await this.saveMany(scope, { create: [], update: [{ ...changes, id }] });
    return this.get(scope, id);
  }

  /** Gives the ids: those created, then those updated. */
  async saveMany(
    scope: Scope,
    { create, update }: BatchChanges,
  ): Promise<string[]> {
    await this.book.takeTurn(scope);
    const inputs = [...create, ...update];
    const pantry = await this.book.pantry(
      scope,
      inputs.flatMap(({ lines = [] }) => lines),
      await readBatches(scope.tx),
    );
    const stored = byId(pantry.batches);
    const changed = [
      ...create.map((input) => withFields(blankBatch(), input)),
      ...update.map((changes) => withFields(stored.get(changes.id), changes)),
    ];

    const coster = new Coster({
      ingredients: pantry.ingredients,
      batches: withRecords(pantry.batches, changed),
    });
    changed.forEach((batch, index) => {
      const lines = inputs[index]?.lines;
      if (lines) batch.lines = resolveLines(lines, coster, 'lines');
    });
    const loop = findLoop(changed, pantry.batches);
    if (loop) throw new LoopError(loop);

    await writeBatches(scope.tx, changed);
    for (const batch of changed) {
      const before = stored.get(batch.id);
      if (!before) continue;
      await this.uses.refuseBreaking(
        scope,
        { batchId: batch.id },
        measuresOf(before),
        measuresOf(batch),
      );
    }
    return changed.map(({ id }) => id);
  }

  async remove(scope: Scope, id: string): Promise<void> {
    const { name } = await this.get(scope, id);
    await this.uses.refuseDeleting(scope, { batchId: id, name });
    await scope.tx.delete(batches).where(eq(batches.id, id));
  }

  private async read(
    scope: Scope,
    isWanted: (batch: Batch) => boolean,
    ids?: readonly string[],
  ): Promise<Batch[]> {
    const stored = await readBatches(scope.tx, ids);
    const wanted = stored.filter(isWanted);
    const lines = wanted.flatMap((batch) => batch.lines);
    const { coster } = await this.book.pantry(scope, lines, stored);
    nameSources(lines, coster);
    if (!scope.isOwner) return wanted;
    return wanted.map((batch) => {
      const { total, problems } = coster.batch(batch);
      return {
        ...batch,
        cost: toDecimalOrNull(total),
        problems: [...problems],
      };
    });
  }
}
