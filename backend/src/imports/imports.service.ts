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

/** A shorter file is saved in about the time that a long write takes to start. */
const LONG_FILE_ROWS = 3000;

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
    const importer = this.importers[job.kind];
    const state = await caller.read((scope) => importer.load(scope));
    const { steps, costChanges, ...plan } = await importer.prepare(
      table,
      state,
    );
    return {
      ...table,
      ...plan,
      costChanges: (await costChanges?.(caller)) ?? [],
    };
  }

  async apply(
    caller: Caller,
    job: ReadingJob,
    onProgress?: (progress: ImportProgress) => void,
  ): Promise<ImportResult> {
    const table = await this.reader.read(job);
    const open = table.questions.find(({ answer }) => answer === null);
    if (open) throw new OpenQuestionError(open);

    const importer = this.importers[job.kind];
    const mode = table.rows.length > LONG_FILE_ROWS ? 'long write' : 'write';
    return caller.write(async (scope) => {
      // Two imports of one file would otherwise both find its rows new.
      await lock(scope.tx, `import ${scope.business.id}`);
      const { rows, counts, steps } = await importer.prepare(
        table,
        await importer.load(scope),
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
        await save(scope);
        saved += records;
      }
      return { counts };
    }, mode);
  }
}
