import type { Config } from '../../config.js';
import type { PrivacyNotice } from './schemas.js';

const INTRODUCTION =
  'You can browse Chhavi without an account. We collect only what it takes to answer enquiries and run bookings. We don’t sell your data, show ads or use tracking or analytics services.';

const SECTIONS: PrivacyNotice['sections'] = [
  {
    title: 'When you browse',
    entries: [
      {
        label: 'What we collect',
        text: 'Our server logs what was requested and when, including which profile was opened, but not who asked or what you searched for. To limit repeated requests, it keeps a hashed form of your IP address and, when you sign in or reset a password, your email. These hashes are deleted within two hours.',
      },
      {
        label: 'On your phone',
        text: 'Your shortlist, your enquiries, drafts and copies of what you’ve viewed are saved on your phone; uninstalling the app removes them. A link you share lists the models you chose, and anyone who has it can open it.',
      },
    ],
  },
  {
    title: 'When you send an enquiry',
    entries: [
      {
        label: 'What we collect',
        text: 'Your name, company, email and phone, the shoot’s dates, city, usage and budget note, your message and the models you chose. A random code made by the app comes with it, so that we can limit enquiries from one phone.',
      },
      {
        label: 'Why',
        text: 'To email you a reference, reply and arrange the booking. Agency staff see your enquiry in the app and by email. If you book, we keep your contact details and GST number as a client record, and the model sees your company and the shoot’s details.',
      },
      {
        label: 'How long',
        text: 'Enquiries, client records and bookings are the agency’s business records and have no automatic expiry. Write to us to have yours erased.',
      },
    ],
  },
  {
    title: 'If we represent you',
    entries: [
      {
        label: 'What is public',
        text: 'While your profile is published: your name, division, city, bio, Instagram handle, measurements, hair and eye colour, and approved photos and videos. Anyone can share your profile or download your comp card. Unpublishing ends this at once, but can’t recall copies that people have saved.',
      },
      {
        label: 'What only you and staff see',
        text: 'Your email, bookings, auditions and your replies, check-ins, and uploads that aren’t approved. Staff also record each booking’s rate. We use these to find and manage your work. We remove location tags from photos and videos, and hold no bank or card details.',
      },
      {
        label: 'Your location',
        text: 'The app reads your precise location only when you check in, and never in the background. We keep the position, its accuracy, the time, your distance from the set and whether your phone reported a simulated location, to confirm that you were there. You can check in without it.',
      },
      {
        label: 'How long',
        text: 'Until you delete your account. That at once unpublishes your profile and erases your bio, Instagram handle, measurements other than height, unapproved uploads and check-in positions. The agency keeps your unpublished record, approved portfolio and history of bookings, check-ins and auditions; write to us to have these erased too.',
      },
    ],
  },
  {
    title: 'If you have an account',
    entries: [
      {
        label: 'What we collect',
        text: 'Your email, role, reminder settings and a hash of your password, to sign you in and send invitations, password resets and, for staff, new enquiries. Call-time reminders are scheduled on your phone. If staff pin a shoot with their current location, it is saved as the booking’s location.',
      },
      {
        label: 'How long',
        text: 'Until you delete your account, in Settings or on our account deletion page, or an admin removes it. An invitation that isn’t accepted is deleted about 30 days after it expires.',
      },
    ],
  },
  {
    title: 'If the app fails',
    entries: [
      {
        label: 'What we collect',
        text: 'The kind of error, where in our code it happened, the app’s version and whether it runs on Android or iOS, so that we can fix it. The report goes to our server’s log, and holds nothing about you or what you typed.',
      },
    ],
  },
  {
    title: 'Where it is kept',
    entries: [
      {
        label: 'Our server',
        text: 'What we collect is stored on the agency’s own server, and emails pass through our mail provider. Erased data can remain in a backup until that backup is replaced.',
      },
    ],
  },
];

/** The one source of the notice, for the web page and the app. Update it when stored data changes. */
export function getPrivacyNotice(config: Config): PrivacyNotice {
  return {
    introduction: INTRODUCTION,
    sections: SECTIONS,
    contact: {
      text: 'To see, correct or erase your data, withdraw consent or make a complaint, contact the agency. A parent or guardian can do this for anyone under 18.',
      email: config.agencyEmail,
      phone: config.agencyPhone,
    },
  };
}
