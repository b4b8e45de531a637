export const assistantStrings = {
  title: 'Assistant',
  welcome: {
    title: 'How can I help?',
    message: (museumName: string) =>
      `Ask me about opening hours, what’s on, or finding your way around ${museumName}.`,
  },
  conversationLabel: 'Conversation',
  suggestionsLabel: 'Suggested questions',
  suggestions: {
    hours: 'When do you close?',
    food: 'Where can I eat?',
    today: 'What’s on today?',
    toilets: 'Where are the toilets?',
    children: 'Anything for children?',
    shortVisit: 'I only have 30 minutes',
  },
  composerLabel: 'Ask a question',
  send: 'Send',
  tooLong: (characterCount: number, maxLength: number) =>
    `Please shorten this to ${maxLength} characters. It has ${characterCount}.`,
  typing: 'Assistant is typing',
  speakers: { user: 'You', assistant: 'Assistant' },
  offline: 'Assistant needs a connection',
  failures: {
    noReply: 'No reply came through.',
    rateLimited: 'The assistant is busy. Give it a minute.',
  },
  clear: 'Clear conversation',
  clearDialog: {
    title: 'Clear this conversation?',
    message: 'Your questions and the replies will be removed from this phone.',
    confirm: 'Clear',
  },
  links: {
    exhibition: 'Exhibition',
    artwork: 'Artwork',
    whatsOn: { title: 'What’s On', details: 'Exhibitions and events' },
    tours: { title: 'Tours', details: 'All audio tours' },
    dineAndShop: { title: 'Dine & Shop', details: 'Hours and booking' },
    map: { title: 'Map', details: 'Every floor' },
    search: { title: 'Search', details: 'The whole collection' },
  },
};
