import { formatCount } from '@/lib/format/format-quantities';

export const mapStrings = {
  floorsLabel: 'Floor',
  floorWithStops: (floor: string) => `${floor}, has stops on this tour`,
  wingsLabel: 'Wing',
  bothWings: 'Both wings',
  planLabel: (floor: string) => `Plan of ${floor}. “Show as a list” names every place on it.`,
  shortcutsLabel: 'On this floor',
  showOnMap: 'Show on map',
  showList: 'Show as a list',
  showPlan: 'Show the floor plan',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  open: 'Open',
  nextStop: 'Next stop',
  stop: (stopNumber: number) => `Stop ${stopNumber}`,
  nextEvent: (title: string) => `Next here: ${title}`,
  kinds: {
    artwork: 'Artwork',
    room: 'Location',
    venue: 'Venue',
    toilet: 'Facilities',
    lift: 'Facilities',
  },
  noFloors: {
    title: 'No map yet',
    message: 'The floor plans appear here as soon as they are ready.',
  },
  noFeatures: { title: 'Nothing marked here', message: 'Try another floor or wing.' },
  planPending: 'This plan hasn’t finished downloading',
  planMissing: {
    title: 'This plan isn’t saved yet',
    message: 'Connect once to fetch it. The list still shows what’s on this floor.',
    action: 'See the list',
  },
};

export const locationStrings = {
  lockedWork: 'An app-only work is hidden nearby. Find its code to reveal it.',
  eventsHeading: 'Events here',
  stopsHeading: 'Tour stops here',
  artworksHeading: 'Artworks here',
  alternativesHeadings: { toilet: 'Other toilets', lift: 'Lifts on each floor' },
  floorOffset: (offset: number) =>
    offset === 0
      ? 'Same floor'
      : `${formatCount(Math.abs(offset), 'floor')} ${offset > 0 ? 'up' : 'down'}`,
  neighborsHeading: 'Also on this floor',
};
