import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(24).toString('base64url');
}

export function digest(data: string | Buffer): string {
  return hash('sha256', data, 'base64url');
}

export function sign(secret: string, text: string): string {
  return createHmac('sha256', secret).update(text).digest('base64url');
}

export function hasSignature(secret: string, text: string, signature: string): boolean {
  return timingSafeEqual(Buffer.from(digest(sign(secret, text))), Buffer.from(digest(signature)));
}
