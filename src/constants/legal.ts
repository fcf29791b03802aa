export type LegalPage = 'privacy' | 'terms' | 'credits';

export interface LegalText {
  title: string;
  sections: readonly (readonly [heading: string, body: string])[];
}

export const legal: Record<LegalPage, LegalText> = {
  privacy: {
    title: 'Privacy',
    sections: [
      [
        'We collect nothing',
        'There is no account, no advertising and no tracking. We never see what you study or type.',
      ],
      [
        'Your progress stays with you',
        'Your settings, answers and streak are stored on this device only. Reset progress deletes your answers and streak. Removing the app deletes everything.',
      ],
      [
        'Backups',
        'On Android, the app is left out of cloud backups, but copying your phone directly to a new one brings your progress along. On an iPhone, your own device backup (iCloud or a computer) includes the app’s data, unless you turn that off in the phone’s settings.',
      ],
      [
        'Purchases',
        'The app talks only to the App Store or Google Play: to show prices, to buy or restore Premium, and to check whether you have it. The store handles your payment under its own privacy policy.',
      ],
      ['Reminders', 'Your phone shows the daily reminder by itself. No server takes part.'],
    ],
  },
  terms: {
    title: 'Terms',
    sections: [
      [
        'Using the app',
        'You may use the app and its lessons for your own learning. Please don’t sell or republish them.',
      ],
      [
        'Premium',
        'Premium is a subscription that you pay through your App Store or Google Play account. It renews at the price shown until you cancel in that account, at least 24 hours before the next payment. After you cancel, it lasts to the end of the time you paid for. Your progress stays when it ends.',
      ],
      ['Refunds', 'Ask the store for a refund. Its rules and your rights as a consumer apply.'],
      [
        'Mistakes',
        'The lessons can contain mistakes. The app comes as it is, and it does not promise any exam result.',
      ],
    ],
  },
  credits: {
    title: 'Credits',
    sections: [
      ['Text', 'The meanings, examples and phrases are model-written and model-reviewed, for this app.'],
      ['Voices', 'The voices are synthetic, made with Kokoro-82M by hexgrad (Apache License 2.0).'],
      [
        'Word levels',
        'The CEFR-J Wordlist Version 1.5, compiled by Yukio Tono, Tokyo University of Foreign Studies. The Octanove Vocabulary Profile C1/C2 1.0, by Octanove Labs (CC BY-SA 4.0).',
      ],
      ['Pronunciations', 'Based on the American dictionary of Misaki, by hexgrad (Apache License 2.0).'],
      [
        'Pictures and icons',
        'Fluent Emoji, © Microsoft Corporation (MIT License). Ionicons, © Ionic (MIT License).',
      ],
      ['Typeface', 'Quicksand, by the Quicksand Project Authors (SIL Open Font License 1.1).'],
    ],
  },
};
