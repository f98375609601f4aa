import { tapButton } from '../support/actions.ts';
import { expect, fillFields, getField, getRegion, test } from './fixtures.ts';

const createSvgFile = (name, content) => ({
  name,
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 80">${content}</svg>`,
  ),
});

test('a drawing with a script is refused, and a plain one is previewed', async ({
  page,
  openAdmin,
}) => {
  await openAdmin('/questions/new');
  await getField(page, 'Figure').selectOption('Drawing');
  await fillFields(page, { Description: 'A relay.' });

  await getField(page, 'Upload an SVG').setInputFiles(createSvgFile('Relay.svg', '<script/>'));
  await expect(page.getByRole('alert')).toHaveText('"script" is not allowed in a drawing.');
  await getField(page, 'Upload an SVG').setInputFiles(
    createSvgFile('Relay.svg', '<text x="20" y="40" fill="#1a2151">Pin 87</text>'),
  );

  await expect(getRegion(page, 'Preview').getByRole('figure')).toContainText('Pin 87');
  await tapButton(page, 'Enlarge');
  await expect(page.getByRole('dialog')).toContainText('Pin 87');
});

test('a table figure gains a column and loses a row', async ({ page, openAdmin }) => {
  await openAdmin('/questions/new');
  await getField(page, 'Figure').selectOption('Table');
  await tapButton(page, 'Add row');
  await tapButton(page, 'Add column');
  await fillFields(page, {
    Description: 'Scan data.',
    'Heading 3': 'Spec',
    'Row 1, column 1': 'Removed',
    'Row 2, column 3': 'Kept',
  });

  await tapButton(page, 'Remove row 1');

  await expect(getRegion(page, 'Preview').getByRole('figure')).toHaveText('SpecKept');
});

const FIGURE_TEXTS = {
  Gauges: { Label: 'Vacuum', Reading: '-12.5', Minimum: '-30' },
  Waveform: {
    'Horizontal axis': 'ms',
    'Vertical axis': 'V',
    Label: 'Signal',
    Points: '0, 0\n1, 5',
  },
};

test('each kind of figure keeps its entries while another is tried', async ({
  page,
  openAdmin,
}) => {
  const previewedFigure = getRegion(page, 'Preview').getByRole('figure');
  await openAdmin('/questions/new');
  for (const [kind, texts] of Object.entries(FIGURE_TEXTS)) {
    await getField(page, 'Figure').selectOption(kind);
    await fillFields(page, { Description: `A ${kind} figure.`, ...texts });
    await expect(previewedFigure).toHaveAccessibleName(`A ${kind} figure.`);
  }

  await getField(page, 'Figure').selectOption('Gauges');

  await expect(previewedFigure).toContainText('Vacuum');
});
