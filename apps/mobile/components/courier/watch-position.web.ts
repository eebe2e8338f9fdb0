import type { Fix } from '@/components/courier/position-pace';

/** expo-location's web watcher hides errors, so a lost signal would go on being published as fresh. */
export function watchPosition(precise: boolean, onFix: (fix: Fix | null) => void): () => void {
  const id = navigator.geolocation.watchPosition(onFix, () => onFix(null), { enableHighAccuracy: precise });
  return () => navigator.geolocation.clearWatch(id);
}
