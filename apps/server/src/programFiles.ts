import { resolve } from 'node:path';

// The build puts this module one folder below dist/, as it is one folder below apps/server/ here.
export const ASSETS_DIR = resolve(import.meta.dirname, '../assets');
export const BUILT_WEB_DIR = resolve(import.meta.dirname, '../web');
export const CITY_THREAD = resolve(import.meta.dirname, 'cityThread.js');
