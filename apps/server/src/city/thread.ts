// The thread that holds the map and answers for it. See openCityThread.ts.
import { parentPort, workerData } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { openCity } from './openCity';

const port = parentPort!;
createBirpc(await openCity(workerData as string), {
  post: (answer) => port.postMessage(answer),
  on: (listener) => port.on('message', listener),
});
port.postMessage('open');
