import type { PageTexts } from './types';

export const en: PageTexts = {
  terms: {
    title: 'Terms of use',
    introduction:
      'These terms apply to the Table Tennis Scoring app, its watch apps and its table screens. The service is provided by:',
    sections: [
      {
        heading: 'Your account',
        text: 'You must be at least 16 years old to have an account. Younger players can take part in a match as guests. Keep your sign-in codes to yourself.',
      },
      {
        heading: 'Fair play',
        text: 'Record only matches that were really played. There is no tolerance for harassment, hate, sexual content, spam, impersonation or anything unlawful. You can block players, report content and dispute a result within 7 days. We review reports, and may remove content, reverse results and suspend accounts that break these rules. If you disagree with a decision, write to us.',
      },
      {
        heading: 'Your content',
        text: 'What you write remains yours. You allow us to store it and to show it to the people it is meant for. Clubs and venues that you add are shown to all players.',
      },
      {
        heading: 'Subscriptions',
        text: 'The free plan includes 10 matches per calendar month. Plus and Pro have no limit; Pro adds your full statistics history and a coach listing. The App Store or Google Play bills the price shown before you buy, and renews the subscription every month or year until you cancel it there. Cancel at least 24 hours before the period ends. Refunds are handled by the store. Deleting the app or your account does not cancel a subscription.',
      },
      {
        heading: 'Meeting others',
        text: 'We do not vet players, coaches, clubs or venues. What you agree with them, including the price of coaching, is between you and them. Meet in public places and take care.',
      },
      {
        heading: 'The service',
        text: 'Ratings in the app are not official federation ratings. We work to keep the service available and correct, but cannot promise that it always is. Nothing in these terms limits your statutory rights as a consumer.',
      },
      {
        heading: 'Ending your account',
        text: 'You can delete your account at any time, in the app’s settings or on this website.',
      },
    ],
  },
  privacy: {
    title: 'Privacy policy',
    introduction:
      'The app has no advertising and no tracking, and we do not sell your data. The controller of your data is:',
    sections: [
      {
        heading: 'What we store',
        text: 'To provide the service you signed up for, we store your email address, your Apple or Google user ID if you sign in that way, your name, level, region, language and time zone, your matches with their points and guest names, your rating, club, coach profile, messages, added venues, paired devices, notification settings and the state of your subscription. We email you only codes and, unless you switch off result notifications, reminders to check a result. We never receive your payment details. Blocks and reports are stored because we have a legitimate interest in keeping players safe.',
      },
      {
        heading: 'What others see',
        text: 'Signed-in players can see your name, level, region, club, rating, match record and coach profile. A match at a club table appears with the players’ names on that club’s screens. Messages are shown to the members of the conversation, and to a moderator if they are reported; they are not end-to-end encrypted. Your email address is never shown to other players.',
      },
      {
        heading: 'Location',
        text: 'With your permission, the app uses your approximate location to search near you. It is stored only if you choose to be shown to nearby players, and then only as an area of about 5 km. Others see a rough distance, never a point. Switching this off withdraws your consent and deletes the area.',
      },
      {
        heading: 'Camera, Bluetooth and watch',
        text: 'The camera only scans QR codes, and no picture leaves your phone. Bluetooth is used only for your scoring buttons and your watch. With your permission, an Apple Watch saves matches to Apple Health as workouts; we receive no health data.',
      },
      {
        heading: 'Who else receives data',
        text: 'Our hosting and email providers process data on our behalf. Apple and Google handle purchases, maps and, if you choose it, sign-in under their own policies. If you allow notifications, we store a push token, and each notification’s text passes through Expo and Apple or Google. These companies may process data in the United States.',
      },
      {
        heading: 'How long we keep it',
        text: 'We keep your data until you delete your account. A session ends after 90 days without use. To prevent abuse, we count requests under a one-way code of your email address, IP address or searched area for about a day. After deletion, your messages and your matches stay with the other players involved, under “Deleted user”; venues you added and reports stay without a link to you. If you delete a suspended account, we keep a one-way code of its email address and its Apple or Google ID for two years, only to keep them from opening a new account.',
      },
      {
        heading: 'Your rights',
        text: 'In the app’s settings you can correct your profile, export your data and delete your account. You can also ask us to restrict processing, object to it, and complain to a data protection authority.',
      },
    ],
  },
  contact: {
    title: 'Contact',
    introduction: 'For questions, problems and ideas, write to us:',
    sections: [
      {
        heading: 'Subscriptions and refunds',
        text: 'You can change or cancel a subscription, or ask for a refund, in the App Store or on Google Play. If your plan is missing in the app, open Settings, then Subscription, and tap Restore purchases.',
      },
      {
        heading: 'Safety',
        text: 'You can block or report a player from their profile. If someone is in danger, call the emergency services first.',
      },
    ],
  },
  deletion: {
    title: 'Delete account',
    consequences:
      'This permanently deletes your email address, profile, location, rating, statistics and place in the rankings. Other players keep your matches with them and your messages to them, under “Deleted user”.',
    billingWarning:
      'Deleting your account doesn’t cancel a subscription. The App Store or Google Play keeps billing you until you cancel it there.',
    alternatives:
      'If you signed in with Apple or Google, use the address that you shared with the app. You can also delete your account in the app’s settings, or contact us.',
    emailLabel: 'Email address',
    sendCodeLabel: 'Send me a code',
    formatCodePrompt: (email) => `Enter the code that we sent to ${email}.`,
    codeLabel: 'Code',
    confirmLabel: 'Delete my account for good',
    newCodeLabel: 'Ask for a new code',
    deletedTitle: 'Your account has been deleted',
    notFoundTitle: 'No account uses this address',
    errors: {
      invalidEmail: 'Enter an email address like name@example.com.',
      invalidCode: 'That code is wrong or no longer valid.',
      tooManyAttempts: 'Too many attempts. Use the last code you received, or try again later.',
    },
  },
};
