import { createStore } from 'zustand/vanilla';

import { UnreachableApiError } from '@/lib/api/api-error';
import { mapInBatches } from '@/lib/async/map-in-batches';
import type { Artwork, CoreCatalog } from '@/types/catalog';

import { applyCoreDelta, mergeRecords } from './catalog-delta';
import {
  type ArtworkIndex,
  buildArtworkIndex,
  buildCatalogIndex,
  type CatalogIndex,
} from './catalog-index';
import { artworkSchema, syncReplySchema } from './catalog-schema';
import type { CatalogStorage } from './catalog-storage';

export type CatalogState = {
  /** Null until the first sync. */
  catalog: CatalogIndex | null;
  /** Null until loaded, which happens after Home appears. */
  artworkIndex: ArtworkIndex | null;
  lastSyncedAt: number | null;
  isSyncing: boolean;
  /** Why the last sync failed: no usable reply, or the phone could not store it. */
  syncFailure: 'connection' | 'storage' | null;
};

type Collaborators = {
  storage: CatalogStorage;
  fetchCatalog(knownRevision: string | null): Promise<unknown>;
  reportError(error: unknown): void;
};

/** A change to apply. `artworks` is null when they are unchanged. */
type CatalogUpdate = { core: CoreCatalog; artworks: Artwork[] | null };

/** The catalogue on the device: read from storage first, and then kept current by /sync. */
export class CatalogRepository {
  readonly store = createStore<CatalogState>(() => ({
    catalog: null,
    artworkIndex: null,
    lastSyncedAt: null,
    isSyncing: false,
    syncFailure: null,
  }));

  private artworksLoaded: Promise<void> | null = null;
  private runningSync: Promise<void> | null = null;

  constructor(private readonly collaborators: Collaborators) {}

  async loadStoredCatalog(): Promise<void> {
    const stored = await this.collaborators.storage.readCore();
    if (!stored) return;
    this.store.setState({
      catalog: buildCatalogIndex(stored.core),
      lastSyncedAt: stored.lastSyncedAt,
    });
  }

  loadStoredArtworks(): Promise<void> {
    this.artworksLoaded ??= this.collaborators.storage.readArtworks().then((artworks) => {
      if (artworks) this.store.setState({ artworkIndex: buildArtworkIndex(artworks) });
    });
    return this.artworksLoaded;
  }

  /** Never rejects; read `syncFailure`. Concurrent calls share one request. */
  syncCatalog(): Promise<void> {
    this.runningSync ??= this.runSync().finally(() => {
      this.runningSync = null;
    });
    return this.runningSync;
  }

  private async runSync(): Promise<void> {
    this.store.setState({ isSyncing: true });
    let failureKind: CatalogState['syncFailure'] = 'connection';
    try {
      await this.loadStoredArtworks();
      const update = await this.fetchUpdate();
      failureKind = 'storage';
      await this.saveUpdate(update);
      this.store.setState({ isSyncing: false, syncFailure: null });
    } catch (error) {
      if (!(error instanceof UnreachableApiError)) this.collaborators.reportError(error);
      this.store.setState({ isSyncing: false, syncFailure: failureKind });
    }
  }

  private async fetchUpdate(): Promise<CatalogUpdate | null> {
    const { catalog, artworkIndex } = this.store.getState();
    // A delta needs both stored files as its base.
    const base = catalog && artworkIndex ? { catalog, artworks: artworkIndex.artworks } : null;
    const reply = await this.collaborators.fetchCatalog(base?.catalog.revision ?? null);
    if (base && reply === null) return null;

    const { artworks: rawArtworks, removedIds, ...core } = syncReplySchema.parse(reply);
    const artworks = await mapInBatches(rawArtworks, (artwork) => artworkSchema.parse(artwork));
    if (!base || !removedIds) return { core, artworks };

    const mergedArtworks = mergeRecords(base.artworks, artworks, removedIds.artworks);
    return {
      core: applyCoreDelta(base.catalog, core, removedIds),
      artworks: mergedArtworks === base.artworks ? null : mergedArtworks,
    };
  }

  private async saveUpdate(update: CatalogUpdate | null): Promise<void> {
    const { storage } = this.collaborators;
    const syncedAt = Date.now();
    if (update) {
      await storage.saveCatalog(update.core, update.artworks, syncedAt);
      this.store.setState({
        catalog: buildCatalogIndex(update.core),
        ...(update.artworks && { artworkIndex: buildArtworkIndex(update.artworks) }),
      });
    } else {
      await storage.saveSyncTime(syncedAt);
    }
    this.store.setState({ lastSyncedAt: syncedAt });
  }
}
