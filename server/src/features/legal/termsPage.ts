import { FREE_CASE_COUNT, FREE_FULL_TESTS_PER_AREA } from '@droplight/core/rules/allowances';
import { html } from './html.ts';
import { getOperatorName, renderSection, type Operator, type Page } from './layout.ts';
import { STORE_SUBSCRIPTION_LINKS } from './storeLinks.ts';

const SECTIONS = [
  renderSection(
    'A study aid, not a repair manual',
    html`<p>
        Droplight's questions and cases are practice material, not real ASE test questions. Scores,
        readiness and ranks such as Master Tech are not credentials, and they do not guarantee that
        you will pass.
      </p>
      <p>
        The material and the grades are made with AI and can be wrong. Never work on a vehicle from
        the app alone. Follow the manufacturer's service information and your shop's safety rules.
      </p>`,
  ),
  renderSection(
    'Your account',
    html`<p>
      You must be at least 13, and have a parent's or guardian's permission if you are a minor. An
      account is for one person, so keep your sign-in to yourself. You can
      <a href="/delete-account">delete it</a> at any time. The
      <a href="/privacy">Privacy Policy</a> says what we store.
    </p>`,
  ),
  renderSection(
    'Free and Pro',
    html`<ul>
      <li>
        <strong>Free</strong> includes warm-ups, flashcards, challenges, the Daily Diagnosis,
        ${FREE_FULL_TESTS_PER_AREA} full tests per area and ${FREE_CASE_COUNT} diagnostic cases.
      </li>
      <li>
        <strong>Pro</strong> is a monthly or yearly subscription with unlimited full tests and
        cases. The App Store or Google Play charges the price shown before you buy.
      </li>
      <li>
        <strong>Pro renews automatically</strong> unless you cancel at least 24 hours before the
        period ends. Cancel in ${STORE_SUBSCRIPTION_LINKS}. You keep Pro until the paid period is
        over. Deleting the app or your account does not cancel it.
      </li>
      <li><strong>Refunds</strong> follow the store's rules. A refund ends Pro.</li>
    </ul>`,
  ),
  renderSection(
    'Fair use',
    html`<p>
        Your display name is public. Don't use one that is hateful, obscene or pretends to be
        someone else. Don't cheat in matches, automate the app, disrupt the service, or copy or
        resell its content. We may close an account that does.
      </p>
      <p>
        You may use the app and its content for your own study. What you write stays yours, and you
        allow us to store and grade it.
      </p>`,
  ),
  renderSection(
    'Warranty and liability',
    html`<p>
      Droplight is provided as is, and it may change or be unavailable at times. As far as the law
      allows, we are not liable for test results, repairs or indirect losses, and our total
      liability is limited to what you paid for Droplight in the past 12 months. These terms do not
      take away rights that consumer law gives you.
    </p>`,
  ),
  renderSection(
    'Changes and store terms',
    html`<p>
      When these terms change, we post them here with a new date. If you don't agree, stop using the
      app. This agreement is with us, not Apple or Google, and the terms of the store where you got
      the app also apply.
    </p>`,
  ),
];

export function createTermsPage(operator: Operator): Page {
  return {
    path: '/terms',
    title: 'Terms of Use',
    summary: `By using Droplight, you agree to these terms with ${getOperatorName(operator)}. Updated January 8, 2027.`,
    content: html`${SECTIONS}`,
  };
}
