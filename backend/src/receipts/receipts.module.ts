import { Module } from '@nestjs/common';
import { EquipmentModule } from '../equipment/equipment.module';
import { InventoryModule } from '../inventory/inventory.module';
import { PhotosModule } from '../photos/photos.module';
import { RecipesModule } from '../recipes/recipes.module';
import { ExtractionService } from './extraction.service';
import { OcrProcess } from './ocr/ocr-process';
import { ReceiptReader } from './receipt-reader';
import { ReceiptsController } from './receipts.controller';
import { ReceiptsService } from './receipts.service';

@Module({
  imports: [EquipmentModule, InventoryModule, PhotosModule, RecipesModule],
  controllers: [ReceiptsController],
  providers: [
    ReceiptsService,
    ExtractionService,
    { provide: ReceiptReader, useClass: OcrProcess },
  ],
})
export class ReceiptsModule {}
