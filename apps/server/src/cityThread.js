// tsx does not reach into threads, so this starts the city's from its source. The build puts the real one here.
import { register } from 'tsx/esm/api';

register();
await import('./city/thread.ts');
