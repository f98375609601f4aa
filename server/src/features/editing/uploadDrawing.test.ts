import { expect, test } from 'vitest';
import { signInNewEditor } from '../../../test/editorHarness.ts';
import { startTestServer } from '../../../test/harness.ts';

const editor = await signInNewEditor(await startTestServer());

const wrapInSvg = (content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 10 10">${content}</svg>`;
const uploadDrawing = (id, svg) => editor.send('POST', '/drawings', { id, svg });

test.each([
  ['a script', wrapInSvg('<script>run()</script>')],
  ['a script whose name a comment splits', wrapInSvg('<scr<!-- -->ipt>run()</script>')],
  ['an event handler', wrapInSvg('<rect onload="run()"/>')],
  ['a link', wrapInSvg('<a href="https://example.com"><rect/></a>')],
  ['an outside image', wrapInSvg('<image href="https://example.com/a.png"/>')],
  ['an outside paint', wrapInSvg('<rect fill="url(https://example.com/a)"/>')],
  ['a style sheet', `<?xml-stylesheet href="https://example.com/a.css"?>${wrapInSvg('')}`],
  ['a document type', `<!DOCTYPE svg>${wrapInSvg('')}`],
])('a drawing with %s is refused', async (_name, svg) => {
  expect((await uploadDrawing('refused', svg)).body.code).toBe('invalid_drawing');
});

test('a declaration, a comment and lowercase colors are normalized', async () => {
  const svg = `<?xml version="1.0"?>\n<!-- Exported -->\n${wrapInSvg('<rect fill="#d60b00"/>')}\n`;
  expect((await uploadDrawing('exported', svg)).body.svg).toBe(wrapInSvg('<rect fill="#D60B00"/>'));
});

test('an upload never replaces another drawing', async () => {
  expect((await uploadDrawing('a6-wiper-circuit', wrapInSvg(''))).status).toBe(409);
});
