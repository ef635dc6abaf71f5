import type { Page } from '@coffee-cart/core/contracts/common';
import type { BusinessDocument } from '@coffee-cart/core/contracts/documents';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam, PageQuery } from '../common/dto';
import { CreateDocumentDto, UpdateDocumentDto } from './dto/document.dto';
import { DocumentsService } from './documents.service';

@Controller('documents')
export class DocumentsController {
  constructor(private readonly documents: DocumentsService) {}

  @Get()
  @For('owners', 'List the documents')
  list(
    @As() caller: Caller,
    @Query() query: PageQuery,
  ): Promise<Page<BusinessDocument>> {
    return caller.read((scope) => this.documents.list(scope, query));
  }

  @Get(':id')
  @For('owners', 'Get a document')
  get(@As() caller: Caller, @IdParam() id: string): Promise<BusinessDocument> {
    return caller.read((scope) => this.documents.get(scope, id));
  }

  @Post()
  @For('owners', 'Add a document')
  create(
    @As() caller: Caller,
    @Body() input: CreateDocumentDto,
  ): Promise<BusinessDocument> {
    return caller.write((scope) => this.documents.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a document')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateDocumentDto,
  ): Promise<BusinessDocument> {
    return caller.write((scope) => this.documents.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a document with its images')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.documents.remove(scope, id));
  }
}
