import * as z from 'zod';

import type { FileDirectory } from '@/device/file-storage';
import type { KeyValueStorage } from '@/device/key-value-storage';
import { mapInBatches } from '@/lib/async/map-in-batches';
import type { Artwork, CoreCatalog } from '@/types/catalog';

import { artworkSchema, coreCatalogSchema } from './catalog-schema';

const MANIFEST_KEY = 'catalog-manifest';
const FORMAT_VERSION = 1;

const manifestSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  coreFileName: z.string(),
  artworksFileName: z.string(),
  artworkCount: z.number(),
  lastSyncedAt: z.number(),
});

type Manifest = z.infer<typeof manifestSchema>;

/**
 * Keeps the catalogue in two files, so that Home never waits for the artworks. New files get new
 * names, and one write of the manifest switches to both: an interrupted save changes nothing.
 * A read returns null for a missing or damaged file, which a full sync then replaces.
 */
export class CatalogStorage {
  private manifest: Manifest | null = null;

  constructor(
    private readonly directory: FileDirectory,
    private readonly keyValueStorage: KeyValueStorage,
  ) {}

  async readCore(): Promise<{ core: CoreCatalog; lastSyncedAt: number } | null> {
    try {
      const manifestText = await this.keyValueStorage.getItem(MANIFEST_KEY);
      this.manifest = manifestSchema.parse(JSON.parse(manifestText ?? 'null'));
      const coreText = await this.directory.readText(this.manifest.coreFileName);
      const core = coreCatalogSchema.parse(JSON.parse(coreText));
      return { core, lastSyncedAt: this.manifest.lastSyncedAt };
    } catch {
      return null;
    }
  }

  async readArtworks(): Promise<Artwork[] | null> {
    if (!this.manifest) return null;
    const { artworksFileName, artworkCount } = this.manifest;
    try {
      const lines = (await this.directory.readText(artworksFileName)).split('\n').filter(Boolean);
      if (lines.length !== artworkCount) return null;
      return await mapInBatches(lines, (line) => artworkSchema.parse(JSON.parse(line)));
    } catch {
      return null;
    }
  }

  /** Keeps the stored artworks when `artworks` is null. */
  async saveCatalog(
    core: CoreCatalog,
    artworks: Artwork[] | null,
    syncedAt: number,
  ): Promise<void> {
    const filePrefix = `${core.revision}-${syncedAt}`;
    const coreFileName = `${filePrefix}.core.json`;
    await this.directory.writeText(coreFileName, JSON.stringify(core));
    const manifest = await this.saveManifest({
      version: FORMAT_VERSION,
      coreFileName,
      ...(artworks && (await this.writeArtworks(`${filePrefix}.artworks.jsonl`, artworks))),
      lastSyncedAt: syncedAt,
    });

    for (const { name } of await this.directory.listFiles()) {
      if (name !== manifest.coreFileName && name !== manifest.artworksFileName) {
        await this.directory.deleteFile(name);
      }
    }
  }

  async saveSyncTime(syncedAt: number): Promise<void> {
    await this.saveManifest({ lastSyncedAt: syncedAt });
  }

  // One artwork a line, so that reading can pause between batches.
  private async writeArtworks(fileName: string, artworks: Artwork[]): Promise<Partial<Manifest>> {
    const lines = await mapInBatches(artworks, (artwork) => JSON.stringify(artwork));
    await this.directory.writeText(fileName, lines.join('\n'));
    return { artworksFileName: fileName, artworkCount: artworks.length };
  }

  private async saveManifest(changes: Partial<Manifest>): Promise<Manifest> {
    const manifest = manifestSchema.parse({ ...this.manifest, ...changes });
    await this.keyValueStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
    this.manifest = manifest;
    return manifest;
  }
}
