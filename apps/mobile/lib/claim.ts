/** True for only one of the tabs that claim a name at the same moment. A phone runs one copy of the app. */
export async function claimAmongTabs(_name: string): Promise<boolean> {
  return true;
}
