import { isDeepStrictEqual } from 'node:util';
import type {
  CostChange,
  CostPoint,
  WhatIf,
} from '@coffee-cart/core/contracts/menu';
import {
  atTrialPrice,
  byId,
  costChanges,
  costHistory,
  itemIdsIn,
  withRecords,
} from '@coffee-cart/core/costing';
import { Injectable } from '@nestjs/common';
import type { Scope } from '../common/scope';
import { one } from '../database/records';
import { InventoryService } from '../inventory/inventory.service';
import { PricesService } from '../inventory/prices.service';
import { linesOfDrinks, RecipeBookService } from './recipe-book.service';
import { UnknownSourceError } from './recipes.errors';
import { drinksWithIds, readDrinks } from './stored-drinks';

/** What ingredient prices do to the menu. */
@Injectable()
export class MenuCostsService {
  constructor(
    private readonly book: RecipeBookService,
    private readonly inventory: InventoryService,
    private readonly prices: PricesService,
  ) {}

  /** Runs work that may change ingredients, and tells which drinks it moved. */
  async track<T>(
    scope: Scope,
    work: () => Promise<T>,
  ): Promise<{ result: T; changes: CostChange[] }> {
    const before = byId(await this.inventory.ingredients(scope));
    const result = await work();
    const book = await this.book.load(scope);
    const changed = book.ingredients.filter(
      (item) =>
        before.has(item.id) && !isDeepStrictEqual(before.get(item.id), item),
    );
    const ingredients = withRecords(book.ingredients, [...before.values()]);
    return { result, changes: costChanges({ ...book, ingredients }, changed) };
  }

  async whatIf(scope: Scope, { prices }: WhatIf): Promise<CostChange[]> {
    const book = await this.book.load(scope);
    const ingredients = byId(book.ingredients);
    const tried = prices.map((trial, index) => {
      const item = ingredients.get(trial.inventoryItemId);
      if (!item)
        throw new UnknownSourceError(`prices.${index}.inventoryItemId`);
      return atTrialPrice(item, trial);
    });
    return costChanges(book, tried);
  }

  async history(scope: Scope, id: string): Promise<CostPoint[]> {
    const drink = await one(readDrinks(scope.tx, drinksWithIds([id])), 'drink');
    const lines = linesOfDrinks([drink]);
    const pantry = await this.book.pantry(scope, lines);
    const prices = await this.prices.pricesOf(scope, [
      ...itemIdsIn(lines, pantry.batches),
    ]);
    return costHistory(drink, pantry, prices);
  }
}
