import type { Page } from '@coffee-cart/core/contracts/common';
import type { Note } from '@coffee-cart/core/contracts/notes';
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
import { CreateNoteDto, UpdateNoteDto } from './dto/note.dto';
import { NotesService } from './notes.service';

@Controller('notes')
export class NotesController {
  constructor(private readonly notes: NotesService) {}

  @Get()
  @For('owners', 'List the notes, newest first')
  list(@As() caller: Caller, @Query() query: PageQuery): Promise<Page<Note>> {
    return caller.read((scope) => this.notes.list(scope, query));
  }

  @Get(':id')
  @For('owners', 'Get a note')
  get(@As() caller: Caller, @IdParam() id: string): Promise<Note> {
    return caller.read((scope) => this.notes.get(scope, id));
  }

  @Post()
  @For('owners', 'Add a note')
  create(@As() caller: Caller, @Body() input: CreateNoteDto): Promise<Note> {
    return caller.write((scope) => this.notes.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change, pin or unpin a note')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateNoteDto,
  ): Promise<Note> {
    return caller.write((scope) => this.notes.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a note')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.notes.remove(scope, id));
  }
}
