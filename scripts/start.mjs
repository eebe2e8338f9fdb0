// npm passes a signal on to its shell, and some shells end without passing it further.
// The demo would then outlive `npm start` and keep its port, so it stops when its parent is gone.
const parent = process.ppid;
setInterval(() => process.ppid !== parent && process.kill(process.pid, 'SIGTERM'), 200).unref();

await import('../dist/errand.js');
