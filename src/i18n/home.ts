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
  toursHeading: 'Start a tour',
};
