import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Artwork = Schemas['Artwork'];
export type Catalog = Schemas['Catalog'];
export type CatalogDelta = Schemas['CatalogDelta'];
export type Exhibition = Schemas['Exhibition'];
export type ImageDetails = Schemas['ImageDetails'];
export type MapFloor = Schemas['MapFloor'];
export type MapPin = Schemas['MapPin'];
export type Museum = Schemas['Museum'];
export type MuseumEvent = Schemas['Event'];
export type OpeningPeriod = Schemas['OpeningPeriod'];
export type Outlet = Schemas['Outlet'];
export type QuizQuestion = Schemas['QuizQuestion'];
export type Stop = Schemas['Stop'];
export type Tour = Schemas['Tour'];
export type TourCategory = Schemas['TourCategory'];
export type Wing = Schemas['Wing'];

/** The part of the catalogue that loads before Home. Artworks can number tens of thousands. */
export type CoreCatalog = Omit<Catalog, 'artworks'>;

export type ImageFields = { imageUrl: string | null; imageDetails: ImageDetails | null };

/** A tour with its stops in order. */
export type TourContent = { tour: Tour; stops: Stop[] };
