import type { DemoPlayerKey } from './players';

export type DemoMessage = {
  sender: DemoPlayerKey;
  ageInMinutes: number;
  body: string;
  proposal?: { daysAhead: number; hour: number; acceptedBy?: DemoPlayerKey };
};

export type DemoConversation = {
  otherMembers: DemoPlayerKey[];
  isCoachingRequest?: boolean;
  startsWithLatestMatch?: boolean;
  /** Oldest first. */
  messages: DemoMessage[];
  /** How many of the latest messages Mara has not read. */
  unreadCount: number;
};

const MINUTES_PER_DAY = 24 * 60;

/** Mara's conversations. */
export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    otherMembers: ['lena'],
    startsWithLatestMatch: true,
    unreadCount: 2,
    messages: [
      { sender: 'lena', ageInMinutes: 48, body: 'Did you get your new rubbers in the end?' },
      { sender: 'mara', ageInMinutes: 27, body: 'Glued them on last night.' },
      { sender: 'mara', ageInMinutes: 26, body: 'I’ve been practising against sidespin. Ready for another round?' },
      { sender: 'lena', ageInMinutes: 9, body: 'Always! I’ll bring a new serve then.' },
      { sender: 'lena', ageInMinutes: 8, body: '', proposal: { daysAhead: 5, hour: 19 } },
    ],
  },
  {
    otherMembers: ['lena', 'jonas', 'sofia'],
    startsWithLatestMatch: true,
    unreadCount: 1,
    messages: [
      { sender: 'sofia', ageInMinutes: 190, body: 'Best doubles we’ve had all winter.' },
      { sender: 'sofia', ageInMinutes: 189, body: 'Same pairs next time, or do we swap?' },
      { sender: 'lena', ageInMinutes: 170, body: 'Swap. I want Jonas’s backhand on my side for once.' },
      { sender: 'mara', ageInMinutes: 150, body: 'Fine by me. Sofia, we’ve got this.' },
      { sender: 'jonas', ageInMinutes: 75, body: 'Losers buy the pizza.' },
    ],
  },
  {
    otherMembers: ['jonas'],
    unreadCount: 0,
    messages: [
      { sender: 'mara', ageInMinutes: 6 * MINUTES_PER_DAY + 20, body: 'Is the hall open over the holidays?' },
      { sender: 'jonas', ageInMinutes: 6 * MINUTES_PER_DAY, body: 'From six, as usual. I have the key.' },
      { sender: 'jonas', ageInMinutes: MINUTES_PER_DAY + 40, body: 'Got time for a few games this week?' },
      {
        sender: 'mara',
        ageInMinutes: MINUTES_PER_DAY + 12,
        body: 'Best of five?',
        proposal: { daysAhead: 2, hour: 18, acceptedBy: 'jonas' },
      },
      { sender: 'jonas', ageInMinutes: MINUTES_PER_DAY + 10, body: 'Perfect, I’ll bring the balls.' },
    ],
  },
  {
    otherMembers: ['ana'],
    isCoachingRequest: true,
    unreadCount: 0,
    messages: [
      {
        sender: 'mara',
        ageInMinutes: 3 * MINUTES_PER_DAY + 200,
        body: 'Hi Ana, my short serves keep drifting long. Are you taking on new players?',
      },
      {
        sender: 'ana',
        ageInMinutes: 3 * MINUTES_PER_DAY + 30,
        body: 'I am. That’s usually where the first bounce lands. One hour should do it, weekdays after five.',
      },
      { sender: 'mara', ageInMinutes: 3 * MINUTES_PER_DAY, body: 'Great, I’ll send you a time.' },
    ],
  },
  {
    otherMembers: ['greta'],
    unreadCount: 0,
    messages: [
      { sender: 'greta', ageInMinutes: 4 * MINUTES_PER_DAY + 90, body: 'Hi! We’re about the same level. Fancy a hit?' },
      { sender: 'mara', ageInMinutes: 4 * MINUTES_PER_DAY + 60, body: 'Gladly. Your club or mine?' },
      { sender: 'greta', ageInMinutes: 4 * MINUTES_PER_DAY, body: 'Yours, once I’m back from Vienna.' },
    ],
  },
  {
    otherMembers: ['chen', 'theo'],
    unreadCount: 0,
    messages: [
      { sender: 'theo', ageInMinutes: 5 * MINUTES_PER_DAY + 35, body: 'Multiball before training, anyone?' },
      { sender: 'chen', ageInMinutes: 5 * MINUTES_PER_DAY + 30, body: 'Only if someone else picks them up.' },
      { sender: 'mara', ageInMinutes: 5 * MINUTES_PER_DAY, body: 'Count me in.' },
    ],
  },
  {
    otherMembers: ['max'],
    unreadCount: 0,
    messages: [
      { sender: 'mara', ageInMinutes: 9 * MINUTES_PER_DAY + 45, body: 'Is the blue bat case by table 2 yours?' },
      { sender: 'max', ageInMinutes: 9 * MINUTES_PER_DAY, body: 'Yes! Thank you, I’ll pick it up tomorrow.' },
    ],
  },
];
