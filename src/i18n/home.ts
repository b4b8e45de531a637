import { formatCount } from '@/lib/format/format-quantities';

export const homeStrings = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  hours: {
    open: (opensAt: string, closesAt: string) => `Open today, ${opensAt} – ${closesAt}`,
    closingSoon: (closesAt: string) => `Closing soon, at ${closesAt}`,
    opensToday: (opensAt: string, closesAt: string) => `Opens today, ${opensAt} – ${closesAt}`,
    opensTomorrow: (opensAt: string) => `Closed · opens tomorrow at ${opensAt}`,
    opensOn: (day: string, opensAt: string) => `Closed · opens ${day} at ${opensAt}`,
    unlisted: 'Opening hours aren’t listed yet',
  },
  assistant: 'Ask the assistant',
  search: 'Search art, exhibitions, events',
  tiles: {
    tours: (tourCount: number) => (tourCount > 0 ? `${tourCount} to choose` : 'Coming soon'),
    map: (floorCount: number) =>
      floorCount > 0 ? formatCount(floorCount, 'floor') : 'Coming soon',
    scan: 'QR codes',
    whatsOn: (eventCount: number) => (eventCount > 0 ? `${eventCount} today` : 'Plan a visit'),
  },
  unpublished: 'Exhibitions, events and tours appear here as soon as they’re announced.',
  featuredHeading: 'Featured exhibitions',
  eventsHeading: 'Today’s events',
  toursHeading: 'Start a tour',
  hoursHeading: 'Opening hours',
  closed: 'Closed',
  address: 'Address',
};
