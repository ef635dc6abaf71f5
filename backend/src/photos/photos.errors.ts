import { LIMITS } from '@coffee-cart/core/contracts/limits';
import { AppError } from '../common/errors';

export class NotAnImageError extends AppError {
  constructor() {
    const message =
      'That file is not a whole JPEG, PNG or WebP image of at most 100 megapixels.';
    super(400, 'not_an_image', message, { fields: { image: message } });
  }
}

export class TooManyPhotosError extends AppError {
  constructor() {
    super(
      409,
      'too_many_photos',
      `A record holds at most ${LIMITS.photosPerRecord} photos. Delete one first.`,
    );
  }
}
