import { Platform } from 'react-native';

import type { IconName } from '../../components/ui';

interface PrivacySection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}

const IOS_TEXT = {
  healthStore: 'Apple Health',
  cloud:
    'While sync is on, your log is copied to your own iCloud, so that your other devices have it. Apple holds that copy, and we can’t see it. The widgets keep your last week of drops, and Tawny asks your phone to leave them out of its own backup.',
  reminders: 'Reminders are scheduled on your phone, with no push service.',
  cloudDeletion: 'If iCloud can’t be reached, that copy goes the next time it can.',
};

const ANDROID_TEXT = {
  healthStore: 'Health Connect',
  cloud:
    'While backup is on, your log is included in your own Android backup, ready for a new phone. We can’t see that copy.',
  reminders:
    'Reminders are scheduled on your phone, with no push service. The software that shows them includes Google’s Firebase messaging code, which Tawny never starts.',
  cloudDeletion: 'That copy goes the next time your phone backs up.',
};

const TEXT = Platform.OS === 'android' ? ANDROID_TEXT : IOS_TEXT;

/** The privacy policy. Health Connect links to it, and docs/privacy.md must agree with it. */
export const PRIVACY_SECTIONS: readonly PrivacySection[] = [
  {
    icon: 'phone-portrait-outline',
    title: 'Your tan log',
    paragraphs: [
      'Your nights, habits, mirror checks, bottles, plans and settings are stored on this phone. They are never sent to us.',
      TEXT.cloud,
      'A file that you export goes only where you send it. It isn’t encrypted, so keep it somewhere private.',
    ],
  },
  {
    icon: 'heart-outline',
    title: 'Your workouts',
    paragraphs: [
      `If you connect ${TEXT.healthStore}, Tawny reads up to the last 90 days of workouts when you open it. It uses them only to estimate how fast your colour fades. It asks for no other health data, and writes nothing.`,
      'For each swim, and each other workout of 20 minutes or more, it keeps the start, the end, an identifier and whether it was a swim.',
      'These stay on this phone until you disconnect or delete all data. They are never synced, backed up, exported, shared or sold.',
    ],
  },
  {
    icon: 'person-outline',
    title: 'Your account',
    paragraphs: [
      'An account is only for managing deliveries. Our server holds your email address, your sign-ins and the changes you make to your deliveries, which the seller receives.',
      'If you subscribe, the seller gives our server your email address and delivery schedule, whether or not you sign in.',
      'Our email provider delivers your sign-in code. To limit sign-in attempts, the server briefly remembers your IP address, and keeps a coded form of your email address for about a day.',
    ],
  },
  {
    icon: 'eye-off-outline',
    title: 'No tracking',
    paragraphs: ['Tawny has no analytics, no advertising and no crash reporting.', TEXT.reminders],
  },
  {
    icon: 'trash-outline',
    title: 'Deleting your data',
    paragraphs: [
      'A single entry that you delete is kept, marked as deleted, so that it doesn’t come back from another copy.',
      `Delete all data, in Settings, signs you out and erases your log from this phone and from your cloud. ${TEXT.cloudDeletion}`,
      'Delete account removes your account from our server. The seller’s record of your subscription stays, with its email address: ask the seller to remove that, or about anything on this page.',
      'None of these cancels your deliveries.',
    ],
  },
];
