import { html } from './html.ts';

export const STORE_SUBSCRIPTION_LINKS = html`the
  <a href="https://apps.apple.com/account/subscriptions">App Store</a> or
  <a href="https://play.google.com/store/account/subscriptions">Google Play</a>`;
