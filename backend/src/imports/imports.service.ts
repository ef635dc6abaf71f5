import { setImmediate } from 'node:timers/promises';
import type {
  ImportKind,
  ImportPreview,
  ImportProgress,
  ImportResult,
} from '@coffee-cart/core/contracts/imports';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../common/caller';
import { lock } from '../database/database';
import { EquipmentImporter } from './importers/equipment.importer';
import type { Importer } from './importers/importer';
import { InventoryImporter } from './importers/inventory.importer';
import { MenuImporter } from './importers/menu.importer';
import { OpenQuestionError, RowErrorsError } from './imports.errors';
import { SpreadsheetReader } from './spreadsheet-reader';
import type { ReadingJob } from './spreadsheet.worker';

/** Nothing is kept between a preview and its import: the file is sent again. */
@Injectable()
export class ImportsService {
  private readonly importers: Record<ImportKind, Importer>;

  constructor(
    private readonly reader: SpreadsheetReader,
    inventory: InventoryImporter,
    menu: MenuImporter,
    equipment: EquipmentImporter,
  ) {
    this.importers = { inventory, menu, equipment };
  }

  async preview(caller: Caller, job: ReadingJob): Promise<ImportPreview> {
    const table = await this.reader.read(job);
    return caller.read(async (scope) => {
      const { steps, costChanges, ...plan } = await this.importers[
        job.kind
      ].prepare(scope, table);
      return { ...table, ...plan, costChanges: (await costChanges?.()) ?? [] };
    });
  }

  async apply(
    caller: Caller,
    job: ReadingJob,
    onProgress?: (progress: ImportProgress) => void,
  ): Promise<ImportResult> {
    const table = await this.reader.read(job);
    const open = table.questions.find(({ answer }) => answer === null);
    if (open) throw new OpenQuestionError(open);

    return caller.write(async (scope) => {
      // Two imports of one file would otherwise both find its rows new.
      await lock(scope.tx, `import ${scope.business.id}`);
      const { rows, counts, steps } = await this.importers[job.kind].prepare(
        scope,
        table,
      );
      if (counts.error > 0 && !job.choices.skipErrors) {
        throw new RowErrorsError(
          rows.filter(({ errors }) => errors.length > 0),
        );
      }
      let saved = 0;
      for (const { records, save } of steps) {
        onProgress?.({ saved, total: counts.create + counts.update });
        // The embedded database works on this thread and never yields by itself.
        await setImmediate();
        await save();
        saved += records;
      }
      return { counts };
    });
  }
}
