import type { ServerContext } from '../../context.ts';
import { html, type Html } from './html.ts';

export type Operator = ServerContext['operator'];

const NAVIGATION_LABELS = {
  '/privacy': 'Privacy',
  '/terms': 'Terms',
  '/delete-account': 'Delete account',
};

export interface Page {
  path: keyof typeof NAVIGATION_LABELS;
  title: string;
  summary: string;
  content: Html;
}

export function getOperatorName(operator: Operator): string {
  return operator?.name ?? 'the operator of this server';
}

export function renderSection(heading: string, content: Html): Html {
  return html`<section class="card">
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

function renderNavigation(currentPath: Page['path']): Html {
  const links = Object.entries(NAVIGATION_LABELS).map(
    ([path, label]) =>
      html`<a href="${path}" aria-current="${path === currentPath ? 'page' : 'false'}"
        >${label}</a
      >`,
  );
  return html`<nav>${links}</nav>`;
}

function renderContact({ name, contactEmail }: NonNullable<Operator>): Html {
  return html`<p>
    Questions? Write to ${name} at <a href="mailto:${contactEmail}">${contactEmail}</a>.
  </p>`;
}

export function renderDocument({ path, title, summary, content }: Page, operator: Operator): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Droplight</title>
        <link rel="icon" href="/assets/mark.svg" />
        <link rel="stylesheet" href="/assets/legal.css" />
      </head>
      <body>
        <header>
          <div class="column">
            <div class="top-bar">
              <span class="brand"><img src="/assets/mark.svg" alt="" />Droplight</span>
              ${renderNavigation(path)}
            </div>
            <h1>${title}</h1>
            <p>${summary}</p>
          </div>
        </header>
        <main class="column">${content}</main>
        <footer class="column">
          ${operator && renderContact(operator)}
          <p>Droplight is an independent study aid, not affiliated with or endorsed by ASE.</p>
        </footer>
      </body>
    </html>`;
}
