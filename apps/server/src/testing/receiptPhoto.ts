import sharp from 'sharp';

const [WIDTH, HEIGHT] = [3024, 4032];

function noise(width: number, height: number, sigma: number) {
  const create = {
    width,
    height,
    channels: 3,
    background: 'grey',
    noise: { type: 'gaussian', mean: 128, sigma },
  } as const;
  return sharp({ create });
}

/** What a 12-megapixel phone makes of a till receipt of 44 lines, lying askew on a rough counter. */
export async function receiptPhoto() {
  const lines = Array.from({ length: 44 }, (_, n) => {
    const price = `${((n * 7919) % 480) + 12}.${String((n * 368) % 1000).padStart(3, '0')}`;
    return `<text x="1030" y="${430 + n * 74}">Sample item ${n + 1} x${(n % 6) + 1}</text><text x="2000" y="${430 + n * 74}" text-anchor="end">${price}</text>`;
  });
  const paper = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <g transform="rotate(3 1512 2016)" font-family="monospace" font-size="48" fill="#444">
    <rect x="950" y="280" width="1130" height="3480" fill="#e8e4da"/>${lines.join('')}</g></svg>`;
  const grain = { input: await noise(504, 504, 8).png().toBuffer(), tile: true, blend: 'overlay' } as const;
  return sharp(
    await noise(WIDTH / 12, HEIGHT / 12, 22)
      .png()
      .toBuffer(),
  )
    .resize(WIDTH, HEIGHT)
    .tint('#8a6a48')
    .composite([{ input: Buffer.from(paper) }, grain])
    .removeAlpha()
    .jpeg({ quality: 92 })
    .toBuffer();
}
