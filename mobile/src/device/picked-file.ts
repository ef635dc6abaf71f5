export interface PickedFile {
  /** Differs with every pick, even of the same file. */
  id: string;
  name: string;
  bytes: number;
  /** The file as `FormData` takes it on this platform. */
  formPart: Blob;
}
