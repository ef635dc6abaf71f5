import {
  IMPORT_LIMITS,
  PROGRESS_TYPE,
  type ImportEvent,
  type ImportPreview,
} from '@coffee-cart/core/contracts/imports';
import {
  Body,
  Controller,
  Get,
  HttpCode,
  Param,
  Post,
  Req,
  Res,
  StreamableFile,
} from '@nestjs/common';
import type { Request, Response } from 'express';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { AcceptsFile, TheFile } from '../common/upload';
import {
  ExportKindDto,
  ImportChoicesDto,
  ImportKindDto,
} from './dto/import.dto';
import { templateOf } from './exporting/templates';
import { ExportsService } from './exports.service';
import { ImportsService } from './imports.service';

const csvFile = (name: string, text: string): StreamableFile =>
  new StreamableFile(Buffer.from(text), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${name}.csv"`,
  });

@Controller()
export class ImportsController {
  constructor(
    private readonly imports: ImportsService,
    private readonly exports: ExportsService,
  ) {}

  @Get('imports/:kind/template')
  @For('owners', 'Download a CSV file to fill in')
  template(@Param() { kind }: ImportKindDto): StreamableFile {
    return csvFile(`${kind}-template`, templateOf(kind));
  }

  @Post('imports/:kind/preview')
  @HttpCode(200)
  @AcceptsFile('file', IMPORT_LIMITS.fileBytes)
  @For('owners', 'See what importing a spreadsheet would do')
  preview(
    @As() caller: Caller,
    @Param() { kind }: ImportKindDto,
    @Body() choices: ImportChoicesDto,
    @TheFile('file') { buffer: bytes }: Express.Multer.File,
  ): Promise<ImportPreview> {
    return this.imports.preview(caller, { kind, bytes, choices });
  }

  @Post('imports/:kind')
  @HttpCode(200)
  @AcceptsFile('file', IMPORT_LIMITS.fileBytes)
  @For('owners', 'Import a spreadsheet in one transaction')
  async apply(
    @As() caller: Caller,
    @Param() { kind }: ImportKindDto,
    @Body() choices: ImportChoicesDto,
    @TheFile('file') { buffer: bytes }: Express.Multer.File,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const job = { kind, bytes, choices };
    if (request.accepts(['json', PROGRESS_TYPE]) !== PROGRESS_TYPE) {
      response.json(await this.imports.apply(caller, job));
      return;
    }
    const send = (event: ImportEvent): void => {
      if (!response.headersSent) {
        // Neither compression nor a proxy may hold the lines back.
        response.type(PROGRESS_TYPE).set({
          'Cache-Control': 'no-store, no-transform',
          'X-Accel-Buffering': 'no',
        });
      }
      response.write(`${JSON.stringify(event)}\n`);
    };
    send(await this.imports.apply(caller, job, send));
    response.end();
  }

  @Get('exports/:kind')
  @For('owners', 'Download a list as CSV')
  async export(
    @As() caller: Caller,
    @Param() { kind }: ExportKindDto,
  ): Promise<StreamableFile> {
    const text = await caller.read((scope) => this.exports.write(scope, kind));
    return csvFile(`${kind}-${caller.identity.today}`, text);
  }
}
