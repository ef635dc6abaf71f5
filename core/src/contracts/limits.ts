export const LIMITS = {
  nameLength: 200,
  textLength: 10_000,
  emailLength: 254,
  /** The size that no amount or quantity may pass. */
  number: '1000000000',
  pageSize: 1000,
  jsonBytes: 1_000_000,
  photosPerRecord: 10,
  photoBytes: 15_000_000,
  photoEdge: 2000,
  thumbnailEdge: 320,
} as const;
