import type { Page } from '@coffee-cart/core/contracts/common';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import type { Photo } from '@coffee-cart/core/contracts/photos';
import {
  Body,
  Controller,
  Delete,
  Get,
  Header,
  HttpCode,
  Post,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { AcceptsFile, TheFile } from '../common/upload';
import { onePage } from '../database/paging';
import {
  OrderPhotosDto,
  PhotoOwnerDto,
  PhotoQuery,
  UploadPhotoDto,
} from './dto/photo.dto';
import { PhotosService } from './photos.service';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Get()
  @For('staff', "List a record's photos, the cover first")
  list(
    @As() caller: Caller,
    @Query() owner: PhotoOwnerDto,
  ): Promise<Page<Photo>> {
    return onePage(caller.read((scope) => this.photos.list(scope, owner)));
  }

  @Post()
  @AcceptsFile('image', LIMITS.photoBytes)
  @For('staff', 'Add a photo to a record')
  upload(
    @As() caller: Caller,
    @Body() owner: UploadPhotoDto,
    @TheFile('image') image: Express.Multer.File,
  ): Promise<Photo> {
    return this.photos.upload(caller, owner, image.buffer);
  }

  @Put('order')
  @For('owners', "Put a record's photos in order")
  reorder(
    @As() caller: Caller,
    @Body() order: OrderPhotosDto,
  ): Promise<Page<Photo>> {
    return onePage(caller.write((scope) => this.photos.reorder(scope, order)));
  }

  // A browser may keep it, but shows it again only to the same session.
  @Get(':key')
  @Header('Cache-Control', 'private, max-age=31536000, immutable')
  @Header('Vary', 'Authorization')
  @For('staff', 'Get a photo as JPEG')
  async read(
    @As() caller: Caller,
    @IdParam('key') key: string,
    @Query() { size }: PhotoQuery,
  ): Promise<StreamableFile> {
    const image = await this.photos.read(caller, key, size);
    return new StreamableFile(image, { type: 'image/jpeg' });
  }

  @Delete(':key')
  @HttpCode(204)
  @For('staff', 'Delete a photo')
  remove(@As() caller: Caller, @IdParam('key') key: string): Promise<void> {
    return caller.write((scope) => this.photos.remove(scope, key));
  }
}
