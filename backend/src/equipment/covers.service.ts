import type { Cover, SaveCover } from '@coffee-cart/core/contracts/warranty';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { named, one } from '../database/records';
import { checkTerm, endIn } from './cover-term';
import { covers } from './covers.schema';
import {
  coverFields,
  readMachine,
  withLastDay,
  type Machine,
} from './machine-rows';
import { holdMachines } from './save-machines';

@Injectable()
export class CoversService {
  async list(scope: Scope, equipmentId: string): Promise<Cover[]> {
    return (await readMachine(scope, equipmentId)).covers;
  }

  /** Adds a cover, or changes the one that `coverId` names. */
  async save(
    scope: Scope,
    equipmentId: string,
    input: SaveCover,
    coverId?: string,
  ): Promise<Cover> {
    const machine = await this.hold(scope, equipmentId);
    const before = coverId ? named(machine.covers, coverId, 'cover') : null;
    const end = endIn(input, 'endDate') ?? before;
    if (!end) {
      throw new InvalidError({
        endDate: 'Give an end date, a length or lifetime.',
      });
    }
    const { kind, provider, terms, startDate = before?.startDate } = input;
    const { endDate, lengthMonths } = end;
    const term = { startDate: startDate ?? null, endDate, lengthMonths };
    checkTerm(term, machine.purchaseDate, endDate ? 'endDate' : 'startDate');

    const values = { equipmentId, kind, provider, terms, ...term };
    const saved = await one(
      scope.tx
        .insert(covers)
        .values({ ...values, id: before?.id })
        .onConflictDoUpdate({ target: covers.id, set: values })
        .returning(coverFields),
      'cover',
    );
    return withLastDay(saved, machine);
  }

  async remove(scope: Scope, equipmentId: string, id: string): Promise<void> {
    named((await this.hold(scope, equipmentId)).covers, id, 'cover');
    await scope.tx.delete(covers).where(eq(covers.id, id));
  }

  private async hold(scope: Scope, equipmentId: string): Promise<Machine> {
    await holdMachines(scope, [equipmentId]);
    return readMachine(scope, equipmentId);
  }
}
