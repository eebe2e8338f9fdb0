/** Long enough for what the winner saves to reach the other tabs. */
const HOLD_MS = 5000;

/** True for only one of the tabs that claim a name at the same moment. */
export function claimAmongTabs(name: string): Promise<boolean> {
  // A page served over plain HTTP, as by `demo --lan`, has no locks.
  if (!navigator.locks) return Promise.resolve(true);
  return new Promise((resolve) => {
    void navigator.locks.request(name, { ifAvailable: true }, async (lock) => {
      resolve(lock !== null);
      if (lock) await new Promise((release) => setTimeout(release, HOLD_MS));
    });
  });
}
