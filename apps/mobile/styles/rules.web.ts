// Unistyles rewrites its whole sheet for each new rule, and the browser would parse it each time.
// public/index.html gives it an inert element to write to, which is copied here once for each commit.
const written = document.getElementById('unistyles-web')!;
const live = document.head.appendChild(document.createElement('style'));

function copy(): void {
  live.textContent = written.textContent;
}

const observer = new MutationObserver(copy);
observer.observe(written, { childList: true });
copy();

/** Applies new rules now, ahead of any effect that measures an element. */
export function applyNewRules(): void {
  if (observer.takeRecords().length > 0) copy();
}
