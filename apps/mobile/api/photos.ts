import { photoForm } from '@/lib/photo-files';

import { api } from './client';

/** Sends a photo from `getPhoto`, and gives its id on the server. */
export async function uploadPhoto(uri: string, idempotencyKey?: string): Promise<string> {
  const { id } = await api.post<{ id: string }>('/photos', photoForm(uri), {
    idempotencyKey,
    timeout: 60_000,
  });
  return id;
}
