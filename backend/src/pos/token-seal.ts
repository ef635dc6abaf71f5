import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ServerKey } from '../config/server-key';

const CIPHER = 'aes-256-gcm';
const OPTIONS = { authTagLength: 16 };
const NONCE_BYTES = 12;

/** Encrypts a token under a key of its business's own. */
@Injectable()
export class TokenSeal {
  constructor(private readonly serverKey: ServerKey) {}

  seal(businessId: string, token: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(
      CIPHER,
      this.keyOf(businessId),
      nonce,
      OPTIONS,
    );
    const body = Buffer.concat([cipher.update(token), cipher.final()]);
    return Buffer.concat([nonce, body, cipher.getAuthTag()]).toString('base64');
  }

  /** Null when it was sealed under another server key. */
  open(businessId: string, sealed: string): string | null {
    const bytes = Buffer.from(sealed, 'base64');
    try {
      const decipher = createDecipheriv(
        CIPHER,
        this.keyOf(businessId),
        bytes.subarray(0, NONCE_BYTES),
        OPTIONS,
      );
      decipher.setAuthTag(bytes.subarray(-OPTIONS.authTagLength));
      const body = bytes.subarray(NONCE_BYTES, -OPTIONS.authTagLength);
      return Buffer.concat([
        decipher.update(body),
        decipher.final(),
      ]).toString();
    } catch {
      return null;
    }
  }

  private keyOf(businessId: string): Buffer {
    return this.serverKey.for(`point of sale ${businessId}`);
  }
}
