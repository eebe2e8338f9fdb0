import type { LatLng } from '@errand/core';

interface Device {
  online: boolean;
  /** Null denies the location permission. */
  position: LatLng | null;
  cameraAllowed: boolean;
}

const usual: Device = { online: true, position: { lat: 10.7725, lng: 106.698 }, cameraAllowed: true };

/** What the mocked native modules report. Tests change it, and it is reset after each. */
export const device: Device = { ...usual };

export const connectionListeners = new Set<(state: object) => void>();

export function connectionState(): object {
  return { isConnected: device.online, isInternetReachable: device.online };
}

/** Cuts or restores the connection: requests fail, and netinfo says so. */
export function setOnline(online: boolean): void {
  device.online = online;
  for (const listener of connectionListeners) listener(connectionState());
}

export function resetDevice(): void {
  Object.assign(device, usual);
  setOnline(true);
}
