export function LiveServices(): null {
  return null;
}
