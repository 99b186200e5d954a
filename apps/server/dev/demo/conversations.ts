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
    otherMembers: ['max'],
    unreadCount: 0,
    messages: [
      { sender: 'mara', ageInMinutes: 9 * MINUTES_PER_DAY + 45, body: 'Is the blue bat case by table 2 yours?' },
      { sender: 'max', ageInMinutes: 9 * MINUTES_PER_DAY, body: 'Yes! Thank you, I’ll pick it up tomorrow.' },
    ],
  },
];
