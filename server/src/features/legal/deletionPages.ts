import { EMAIL_CODE_LENGTH } from '@droplight/core/rules/inputs';
import { html, type Html } from './html.ts';
import { renderSection, type Page } from './layout.ts';
import { STORE_SUBSCRIPTION_LINKS } from './storeLinks.ts';

export interface DeletionFormState {
  email: string;
  errorMessage: string | null;
}

const SUBSCRIPTION_WARNING = html`<p class="warning">
  <strong>Deleting does not cancel Pro.</strong> The store keeps charging until you cancel in
  ${STORE_SUBSCRIPTION_LINKS}.
</p>`;

const HIDDEN_EMAIL_SECTION = renderSection(
  'Signed in with Apple or Google?',
  html`<p>
    Use the address shown in the app's Settings. With Apple's Hide My Email, that is a relay
    address. If Settings shows no address, delete your account there instead.
  </p>`,
);

function renderField(label: string, inputAttributes: Html, errorMessage: string | null): Html {
  const hasError = errorMessage !== null;
  return html`<label for="field">${label}</label>
    <input
      id="field"
      required
      ${inputAttributes}
      ${hasError ? html`aria-invalid="true" aria-describedby="field-error" autofocus` : null}
    />
    ${hasError ? html`<p id="field-error" role="alert">${errorMessage}</p>` : null}`;
}

export function createEmailFormPage({ email, errorMessage }: DeletionFormState): Page {
  const inputAttributes = html`name="email" type="email" autocomplete="email" value="${email}"`;
  const formSection = renderSection(
    'Step 1 of 2: your email',
    html`<form method="post" action="/delete-account">
      ${renderField('Email address', inputAttributes, errorMessage)}
      <button>Email me a code</button>
    </form>`,
  );
  const scopeSection = renderSection(
    'What gets deleted',
    html`<p>
        Your profile, tests, flashcard schedule, cases, streak, achievements, rating, reports and
        subscription record go at once. Matches stay in your opponents' history, with nothing that
        identifies you.
      </p>
      ${SUBSCRIPTION_WARNING}`,
  );
  return {
    path: '/delete-account',
    title: 'Delete your account',
    summary: "You don't need the app for this. We'll email you a code to check that it's you.",
    content: html`${[formSection, scopeSection, HIDDEN_EMAIL_SECTION]}`,
  };
}

export function createCodeFormPage({ email, errorMessage }: DeletionFormState): Page {
  const inputAttributes = html`name="code" inputmode="numeric" autocomplete="one-time-code"`;
  return {
    path: '/delete-account',
    title: 'Check your email',
    summary: `We sent a code to ${email}.`,
    content: renderSection(
      'Step 2 of 2: confirm',
      html`<p>This deletes your account and all of your study history. It can't be undone.</p>
        ${SUBSCRIPTION_WARNING}
        <form method="post" action="/delete-account/confirm">
          <input type="hidden" name="email" value="${email}" />
          ${renderField(`${EMAIL_CODE_LENGTH}-digit code`, inputAttributes, errorMessage)}
          <button class="destructive">Delete my account</button>
          <button class="quiet" formaction="/delete-account" formnovalidate>Send a new code</button>
        </form>`,
    ),
  };
}

export const ACCOUNT_DELETED_PAGE: Page = {
  path: '/delete-account',
  title: 'Account deleted',
  summary: 'Your account and study history are gone, and every device is signed out.',
  content: renderSection(
    'Before you go',
    html`<p>Uninstall Droplight to remove the copy of your progress on your phone.</p>
      ${SUBSCRIPTION_WARNING}`,
  ),
};

export const ACCOUNT_NOT_FOUND_PAGE: Page = {
  path: '/delete-account',
  title: 'No account found',
  summary: 'No Droplight account uses that address, so nothing was deleted.',
  content: HIDDEN_EMAIL_SECTION,
};
