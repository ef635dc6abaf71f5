import { Module } from '@nestjs/common';
import { InventoryController } from './inventory.controller';
import { InventoryService } from './inventory.service';
import { PricesService } from './prices.service';
import { PurchasesService } from './purchases.service';
import { StockService } from './stock.service';

@Module({
  controllers: [InventoryController],
  providers: [InventoryService, PricesService, PurchasesService, StockService],
  exports: [InventoryService, PricesService, PurchasesService],
})
export class InventoryModule {}
