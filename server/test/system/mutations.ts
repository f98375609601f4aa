import fc from 'fast-check';

const EDGE_VALUES = [
  null,
  undefined,
  '',
  ' ',
  '\0',
  'a\0b',
  '\uD800',
  '%',
  '\\',
  '__proto__',
  'constructor',
  "'; select 1 --",
  'x'.repeat(5000),
  -1,
  0.5,
  40_000,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  {},
  [null],
  true,
  '00000000-0000-4000-8000-000000000000',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '2999-12-31T23:59:59Z',
  // 500 distinct four-byte characters: the largest valid text, and incompressible in an index.
  String.fromCodePoint(...Array.from({ length: 500 }, (_, index) => 0x20000 + index * 83)),
];

export const DEEPLY_NESTED_JSON = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;

/** `selectors` choose a path into a JSON value, and `replacement` goes at its end. */
export const mutationArbitrary = fc.record({
  selectors: fc.array(fc.nat(), { minLength: 1, maxLength: 5 }),
  replacement: fc.oneof({ arbitrary: fc.constantFrom(...EDGE_VALUES), weight: 4 }, fc.jsonValue()),
});

export function applyMutation(value, { selectors: [selector, ...selectors], replacement }) {
  const keys = typeof value === 'object' && value !== null ? Object.keys(value) : [];
  if (selector === undefined || keys.length === 0) return replacement;
  if (Buffer.isBuffer(value)) {
    const offset = selector % value.length;
    const inserted = Buffer.from(typeof replacement === 'string' ? replacement : '"');
    return Buffer.concat([value.subarray(0, offset), inserted, value.subarray(offset)]);
  }

  const key = keys[selector % keys.length];
  const child = applyMutation(value[key], { selectors, replacement });
  return Array.isArray(value) ? value.with(Number(key), child) : { ...value, [key]: child };
}
