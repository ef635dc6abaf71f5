export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

const LONGEST_STEM = 60;

/** A name made from a user's text must not leave its folder or be refused. */
export function safeFileName(name: string): string {
  const [, stem = name, extension = ''] = /^(.*)(\.\w+)$/s.exec(name) ?? [];
  const plain = stem.replace(/[\s/\\:*?"<>|%#]+/g, ' ').replace(/^[. ]+/, '');
  const short = [...plain].slice(0, LONGEST_STEM).join('').trim();
  return `${short || 'file'}${extension}`;
}
