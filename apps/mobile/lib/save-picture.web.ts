export async function savePicture(name: string, pngBase64: string): Promise<void> {
  const href = `data:image/png;base64,${pngBase64}`;
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
