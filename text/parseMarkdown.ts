import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';

type SpanStyle = 'strong' | 'em' | 'del' | 'code';

export interface TextSpan {
  text: string;
  styles: SpanStyle[];
}

export type TextBlock =
  | { type: 'paragraph' | 'heading'; spans: TextSpan[] }
  | { type: 'listItem'; marker: string; blocks: TextBlock[] };

/** Deeper nesting is shown as source text, which bounds the depth of the view tree. */
const MAX_DEPTH = 4;

// `Token` also covers extension tokens, which this lexer never produces.
function narrowTokens(tokens: Token[]): MarkedToken[] {
  return tokens as MarkedToken[];
}

function convertInline(tokens: Token[], styles: SpanStyle[] = []): TextSpan[] {
  return narrowTokens(tokens).flatMap(token => {
    switch (token.type) {
      case 'strong':
      case 'em':
        return convertInline(token.tokens, [...styles, token.type]);
      case 'del':
        // A single tilde means "approximately", as in "~20 mA/~30 mA".
        return token.raw.startsWith('~~')
          ? convertInline(token.tokens, [...styles, 'del'])
          : { text: token.raw, styles };
      case 'codespan':
        return { text: token.text, styles: [...styles, 'code'] };
      case 'link':
        return convertLink(token, styles);
      case 'image':
      case 'escape':
      case 'text':
        return { text: token.text, styles };
      case 'br':
        return { text: '\n', styles };
      default:
        return { text: token.raw, styles };
    }
  });
}

function convertLink(link: Tokens.Link, styles: SpanStyle[]): TextSpan[] {
  const spans = convertInline(link.tokens, styles);
  return link.raw.startsWith('[')
    ? [...spans, { text: ` (${link.href})`, styles }]
    : spans;
}

/** A table is too wide for a phone, so each row becomes a paragraph of labeled lines. */
function convertTable({ header, rows }: Tokens.Table): TextBlock[] {
  return rows.map(row => ({
    type: 'paragraph',
    spans: row.flatMap((cell, column) => [
      { text: column > 0 ? '\n' : '', styles: [] },
      ...convertInline(header[column].tokens, ['strong']),
      { text: ': ', styles: [] },
      ...convertInline(cell.tokens),
    ]),
  }));
}

function createParagraph(text: string, styles: SpanStyle[] = []): TextBlock {
  return { type: 'paragraph', spans: [{ text: text.trimEnd(), styles }] };
}

function convertBlocks(tokens: Token[], depth: number): TextBlock[] {
  if (depth > MAX_DEPTH) {
    return [createParagraph(tokens.map(token => token.raw).join(''))];
  }
  return narrowTokens(tokens).flatMap((token): TextBlock | TextBlock[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
      case 'def':
        return [];
      case 'heading':
        return { type: 'heading', spans: convertInline(token.tokens) };
      case 'paragraph':
      case 'text':
        return {
          type: 'paragraph',
          spans: convertInline(token.tokens ?? [token]),
        };
      case 'code':
        return createParagraph(token.text, ['code']);
      case 'blockquote':
        return convertBlocks(token.tokens, depth + 1);
      case 'table':
        return convertTable(token);
      case 'list':
        return token.items.map((item, index) => ({
          type: 'listItem',
          marker: token.ordered ? `${Number(token.start) + index}.` : '•',
          blocks: convertBlocks(item.tokens, depth + 1),
        }));
      default:
        return createParagraph(token.raw);
    }
  });
}

/** Parses Markdown into inert text: links, images and HTML all become plain spans. */
export function parseMarkdown(markdown: string): TextBlock[] {
  try {
    return convertBlocks(Lexer.lex(markdown), 0);
  } catch {
    // The lexer is recursive, and thousands of nested markers overflow the stack.
    return [createParagraph(markdown)];
  }
}
