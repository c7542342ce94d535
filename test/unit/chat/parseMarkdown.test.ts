import fc from 'fast-check';
import { parseMarkdown, type TextBlock } from '../../../text/parseMarkdown';

function extractText(blocks: TextBlock[]): string {
  return blocks
    .map(block =>
      block.type === 'listItem'
        ? `${block.marker} ${extractText(block.blocks)}`
        : block.spans.map(span => span.text).join(''),
    )
    .join('\n');
}

test('accumulates nested span styles', () => {
  expect(parseMarkdown('## **Hot *fuzz***')).toEqual([
    {
      type: 'heading',
      spans: [
        { text: 'Hot ', styles: ['strong'] },
        { text: 'fuzz', styles: ['strong', 'em'] },
      ],
    },
  ]);
});

test.each([
  ['an ordered list', '3. Tune\n4. Play', '3. Tune\n4. Play'],
  ['a nested list', '- Drive\n  - Fuzz', '• Drive\n• Fuzz'],
  [
    'a link',
    '[manual](https://example.invalid)',
    'manual (https://example.invalid)',
  ],
  ['a bare URL', 'See https://example.invalid', 'See https://example.invalid'],
  ['an image', '![a fuzz](https://example.invalid/a.png)', 'a fuzz'],
  ['HTML', '<img src="a.png">', '<img src="a.png">'],
  ['punctuation', 'R&B at 4/64" < 2 mm', 'R&B at 4/64" < 2 mm'],
  ['approximate values', '~20mA/~30mA', '~20mA/~30mA'],
  ['a table', '| Pedal | mA |\n|-|-|\n| Fuzz | 5 |', 'Pedal: Fuzz\nmA: 5'],
])('converts %s to text', (_, markdown, expected) => {
  expect(extractText(parseMarkdown(markdown))).toBe(expected);
});

test('returns the text of input nested 8,000 levels deep', () => {
  expect(extractText(parseMarkdown(`${'>'.repeat(8000)} fuzz`))).toContain(
    'fuzz',
  );
});

test('keeps every word under arbitrary markup', () => {
  const markup = fc.constantFrom(
    '*',
    '**',
    '_',
    '~~',
    ' `',
    '\n- ',
    '\n1. ',
    '\n> ',
    '\n# ',
    '\n\n',
    ' ',
    '<',
    '[',
  );
  fc.assert(
    fc.property(fc.array(markup, { maxLength: 30, size: 'max' }), markers => {
      const markdown = markers
        .map((marker, index) => `${marker}word${index}`)
        .join('');
      expect(extractText(parseMarkdown(markdown)).match(/word\d+/g)).toEqual(
        markdown.match(/word\d+/g),
      );
    }),
    { seed: 7, numRuns: 300 },
  );
});
