import { html } from './html.ts';
import { getOperatorName, renderSection, type Operator, type Page } from './layout.ts';

const STORED_DATA = {
  Account:
    'Your email address, display name, role, target tests, exam date, reminder settings and the date you joined. If you set a password, we keep only a hash of it.',
  'Sign-in':
    'A session for each device you are signed in on. With Apple or Google sign-in, the ID they give us for you. With Apple, also a token that lets us disconnect your Apple account when you delete yours.',
  'Tests and flashcards':
    'Your answers, scores, flags, saved and missed questions, and card schedule, with the time and time zone of your work.',
  'Diagnostic cases':
    'The tests you chose, the reasons you wrote, the cause you named, and your grades and feedback.',
  Progress: 'The days you studied and the achievements you earned.',
  Challenges:
    'Your rating, searches, friend codes, opponents, answers and results, and whether you are connected for a match.',
  Subscription:
    "Your plan, the free tests and cases you have used, and the store's purchase ID, renewal status and end date. We never see your card details.",
  Reports: 'Problems you report with a question or a grade, and your comment.',
};

const STORAGE_SECTION = renderSection(
  'What we store',
  html`<p>We use all of this to provide the app to you, and for nothing else.</p>
    <dl>
      ${Object.entries(STORED_DATA).map(
        ([category, description]) =>
          html`<div>
            <dt>${category}</dt>
            <dd>${description}</dd>
          </div>`,
      )}
    </dl>
    <p>
      Your phone keeps downloaded study material, a copy of your progress and answers waiting to
      sync. Reminders are scheduled on the phone. The app never asks for your location, contacts,
      camera or microphone.
    </p>`,
);

const ACCESS_SECTION = renderSection(
  'Who can see it',
  html`<ul>
    <li>
      <strong>Other learners</strong> see your display name, rating, tier, rank and match record. An
      opponent also sees how you did in your match. They never see your email address or test
      scores.
    </li>
    <li>
      <strong>Our content editors</strong> see the reports you send, the case work behind a grade
      you report, and answer totals for each question, all without your name or email address.
    </li>
    <li>
      <strong>Apple and Google</strong> handle their own sign-in and payments under their own
      policies. When you subscribe, the store gets your random account ID so that we can match the
      purchase to you.
    </li>
    <li>
      <strong>Our hosting and email providers</strong> process data for us, to run the servers and
      deliver your codes.
    </li>
    <li><strong>Authorities</strong> get data only when the law requires it.</li>
  </ul>`,
);

const GRADING_SECTION = renderSection(
  'How cases are graded',
  html`<p>
    Rules and an AI model grade your diagnostic work on servers that we run. What you write is not
    sent to an outside AI service and is not used to train a model.
  </p>`,
);

const RETENTION_SECTION = renderSection(
  'How long we keep it',
  html`<ul>
    <li>Your account and study records stay until you delete your account.</li>
    <li>A session ends when you sign out, or after a year. An email code expires in 10 minutes.</li>
    <li>
      To block abuse, we count requests by network address and sign-in tries by account. The counts
      expire within a day. The app's server logs hold no email or network addresses.
    </li>
  </ul>`,
);

const CHOICES_SECTION = renderSection(
  'Your choices',
  html`<p>
      You can change your profile or delete your account in the app's Settings, or
      <a href="/delete-account">delete it on the web</a>. Deleting removes your records from our
      database at once. Matches stay in your opponents' history, with nothing that identifies you.
      An Apple token is kept only to disconnect your Apple account. Copies in backups last until
      those backups are replaced.
    </p>
    <p>
      Write to us for a copy of your data, to correct it, or to object to how we use it. You can
      also complain to your local privacy authority.
    </p>
    <p>
      Droplight is not for children under 13. If a child has made an account, tell us and we will
      delete it.
    </p>`,
);

export function createPrivacyPage(operator: Operator): Page {
  return {
    path: '/privacy',
    title: 'Privacy Policy',
    summary: `How ${getOperatorName(operator)} handles your data in Droplight. Updated January 8, 2027.`,
    content: html`<section class="card highlight">
        <h2>The short version</h2>
        <ul>
          <li>We store your account and your study history so that the app works.</li>
          <li>No ads and no tracking. We never sell your data.</li>
          <li>You can delete your account at any time.</li>
        </ul>
      </section>
      ${[STORAGE_SECTION, ACCESS_SECTION, GRADING_SECTION, RETENTION_SECTION, CHOICES_SECTION]}`,
  };
}
