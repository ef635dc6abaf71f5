import { Module } from '@nestjs/common';
import { InventoryModule } from '../inventory/inventory.module';
import { BatchesController } from './batches.controller';
import { BatchesService } from './batches.service';
import { MenuCostsService } from './menu-costs.service';
import { MenuItemsController } from './menu-items.controller';
import { MenuItemsService } from './menu-items.service';
import { MenuOptionsController } from './menu-options.controller';
import { MenuOptionsService } from './menu-options.service';
import { MenuSummaryService } from './menu-summary.service';
import { RecipeBookService } from './recipe-book.service';
import { RecipeUsesService } from './recipe-uses.service';

@Module({
  imports: [InventoryModule],
  controllers: [MenuItemsController, BatchesController, MenuOptionsController],
  providers: [
    BatchesService,
    MenuCostsService,
    MenuSummaryService,
    MenuItemsService,
    MenuOptionsService,
    RecipeBookService,
    RecipeUsesService,
  ],
  exports: [
    MenuOptionsService,
    BatchesService,
    MenuCostsService,
    MenuSummaryService,
    MenuItemsService,
    RecipeBookService,
  ],
})
export class RecipesModule {}
