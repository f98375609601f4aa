export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

export function tapButton(page, name) {
  return getButton(page, name).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Matches text on the active screen. Inactive tabs and covered screens stay in the DOM. */
export function getText(page, text) {
  return page
    .getByText(text, { exact: typeof text === 'string' })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}
