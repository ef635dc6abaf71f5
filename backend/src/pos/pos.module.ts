import { Module } from '@nestjs/common';
import { Settings } from '../config/settings';
import { CloverClient } from './clover-client';
import { PosController } from './pos.controller';
import { PosService } from './pos.service';
import { TokenSeal } from './token-seal';

@Module({
  controllers: [PosController],
  providers: [
    PosService,
    TokenSeal,
    {
      provide: CloverClient,
      inject: [Settings],
      useFactory: ({ cloverBaseUrl }: Settings) =>
        new CloverClient(cloverBaseUrl),
    },
  ],
})
export class PosModule {}
