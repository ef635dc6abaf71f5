import { randomUUID } from 'node:crypto';
import type {
  CreateMenuOption,
  MenuOption,
  UpdateMenuOption,
} from '@coffee-cart/core/contracts/menu';
import { optionSources, sourceId } from '@coffee-cart/core/costing';
import { Injectable } from '@nestjs/common';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { deleteRecord, named } from '../database/records';
import { nameSources, RecipeBookService } from './recipe-book.service';
import {
  refuseIfStale,
  resolveLines,
  resolveSource,
  revised,
} from './recipe-input';
import { menuOptions } from './recipes.schema';
import { readOptions, writeOption } from './stored-options';

function check({ swap, lines }: MenuOption): void {
  if (!swap) return;
  if (lines.length > 0) {
    throw new InvalidError({
      lines: 'An option is a swap or an add-on: a swap has no lines.',
    });
  }
  if (sourceId(swap.from) === sourceId(swap.to)) {
    throw new InvalidError({
      'swap.to': 'Choose something other than what it replaces.',
    });
  }
}

@Injectable()
export class MenuOptionsService {
  constructor(private readonly book: RecipeBookService) {}

  async all(scope: Scope): Promise<MenuOption[]> {
    const options = await readOptions(scope.tx);
    const sources = options.flatMap(optionSources);
    nameSources(sources, (await this.book.pantry(scope, sources)).coster);
    return options;
  }

  async get(scope: Scope, id: string): Promise<MenuOption> {
    return named(await this.all(scope), id, 'option');
  }

  async create(
    scope: Scope,
    input: CreateMenuOption & { id?: string },
  ): Promise<MenuOption> {
    await this.book.takeTurn(scope);
    const blank = {
      id: randomUUID(),
      name: '',
      upcharge: '0',
      swap: null,
      lines: [],
      version: 0,
    };
    return this.save(scope, blank, input);
  }

  async update(
    scope: Scope,
    id: string,
    changes: UpdateMenuOption,
  ): Promise<MenuOption> {
    await this.book.takeTurn(scope);
    const current = await this.get(scope, id);
    refuseIfStale(current, changes);
    return this.save(scope, current, changes);
  }

  /** The drinks that offered it stop offering it. */
  async remove(scope: Scope, id: string): Promise<void> {
    await this.book.takeTurn(scope);
    await deleteRecord(scope.tx, menuOptions, id, 'option');
  }

  private async save(
    scope: Scope,
    current: MenuOption,
    { swap, lines, ...fields }: UpdateMenuOption,
  ): Promise<MenuOption> {
    const { coster } = await this.book.pantry(scope, [
      ...(lines ?? []),
      ...(swap ? [swap.from, swap.to] : []),
    ]);
    const option = revised(current, {
      ...fields,
      lines: lines && resolveLines(lines, coster, 'lines'),
      swap: swap && {
        from: resolveSource(swap.from, coster, 'swap.from'),
        to: resolveSource(swap.to, coster, 'swap.to'),
      },
    });
    check(option);
    await writeOption(scope.tx, option);
    return option;
  }
}
