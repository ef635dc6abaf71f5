export interface Printable {
  /** Also names the file and the e-mail. */
  title: string;
  html: string;
}

export type PdfAction = 'share' | 'mail' | 'print';

/** What this platform can do with a document. */
export type PdfActions = Partial<
  Record<PdfAction, (printable: Printable) => Promise<void>>
>;
