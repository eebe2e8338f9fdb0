import { ZxySource, type Feature, type Zxy } from 'protomaps-leaflet';

const RETRY_MS = 3000;

/** The layer asks for a tile once, so one that a dropped connection lost would stay blank. */
export class RetryingTiles extends ZxySource {
  private wantedZoom: number | undefined;

  constructor(url: string) {
    super(url, true);
  }

  override async get(tile: Zxy, size: number): Promise<Map<string, Feature[]>> {
    this.wantedZoom = tile.z;
    for (;;) {
      try {
        return await super.get(tile, size);
      } catch (error) {
        if (this.wantedZoom === tile.z) await new Promise((resume) => setTimeout(resume, RETRY_MS));
        if (this.wantedZoom !== tile.z) throw error;
      }
    }
  }

  stop(): void {
    this.wantedZoom = undefined;
  }
}
