export const PHOTO_OWNER_TYPES = [
  'equipment',
  'inventory',
  'document',
  'receipt',
  'maintenance',
  'fault',
] as const;
export type PhotoOwnerType = (typeof PHOTO_OWNER_TYPES)[number];

export interface PhotoOwner {
  ownerType: PhotoOwnerType;
  ownerId: string;
}

export interface Photo extends PhotoOwner {
  id: string;
  /** For `GET /photos/:key`, and `?size=thumbnail`. */
  storageKey: string;
  /** The lowest is the record's cover. */
  sortOrder: number;
}

export interface OrderPhotos extends PhotoOwner {
  storageKeys: string[];
}

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];
