import { hasSignature, sign } from '../secrets';
import type { Services } from '../services';

const HOUR_MS = 60 * 60_000;

export function photoPath(id: string): string {
  return `/api/photos/${id}`;
}

/** An `<img>` sends no token. The path stays the same within each hour, so that the picture can be cached. */
export function signedPhotoPath({ secret, clock }: Services, id: string): string {
  const until = (Math.floor(clock.now() / HOUR_MS) + 2) * HOUR_MS;
  return `${photoPath(id)}?until=${until}&signature=${sign(secret, `photo ${id} ${until}`)}`;
}

export function isSignedFor(
  { secret, clock }: Services,
  id: string,
  { until = 0, signature = '' }: { until?: number; signature?: string },
): boolean {
  return until > clock.now() && hasSignature(secret, `photo ${id} ${until}`, signature);
}
