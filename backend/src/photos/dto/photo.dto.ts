import { LIMITS } from '@coffee-cart/core/contracts/limits';
import {
  PHOTO_OWNER_TYPES,
  PHOTO_SIZES,
  type OrderPhotos,
  type PhotoOwner,
  type PhotoOwnerType,
  type PhotoSize,
} from '@coffee-cart/core/contracts/photos';
import { ApiProperty } from '@nestjs/swagger';
import { Id, OneOf } from '../../common/fields';

export class PhotoOwnerDto implements PhotoOwner {
  @OneOf(PHOTO_OWNER_TYPES) ownerType!: PhotoOwnerType;
  @Id() ownerId!: string;
}

export class UploadPhotoDto extends PhotoOwnerDto {
  @ApiProperty({ type: String, format: 'binary' }) image?: never;
}

export class OrderPhotosDto extends PhotoOwnerDto implements OrderPhotos {
  @Id({ list: LIMITS.photosPerRecord }) storageKeys!: string[];
}

export class PhotoQuery {
  @OneOf(PHOTO_SIZES, { optional: true }) size?: PhotoSize;
}
