import { z } from 'zod';
import { parseJson } from '../text/parseJson';
import { boardSchema, MAX_PEDAL_COUNT, type Board } from './board';
import { pedalSchema, type PedalDetails } from './pedal';

/** The closing fence is optional, because a reply can be truncated. */
const FENCED_JSON_PATTERN = /```\w*\s*(\{[\s\S]*?)(?:```|$)/g;
const UNFENCED_JSON_PATTERN = /(?:^|\n)(\{\s*"[\s\S]*?)(?=\n\n|$)/g;

const suggestedPedalSchema = pedalSchema
  .pick({ name: true, category: true, currentMa: true, voltage: true })
  .transform((pedal): PedalDetails => ({
    ...pedal,
    currentSource: 'assistant',
  }));

const suggestedBoardSchema = z.object({
  name: boardSchema.shape.name,
  supplyMa: boardSchema.shape.supplyMa.default(null),
  pedals: z.array(suggestedPedalSchema).min(1).max(MAX_PEDAL_COUNT),
});

export type SuggestedBoard = z.infer<typeof suggestedBoardSchema>;

interface ParsedReply {
  /** The reply without its JSON blocks. */
  markdown: string;
  board: SuggestedBoard | null;
  hasInvalidBoard: boolean;
}

function parseBoard(json: string): SuggestedBoard | null {
  return suggestedBoardSchema.safeParse(parseJson(json)).data ?? null;
}

/** Separates an assistant reply into its prose and the first valid board that it contains. */
export function extractSuggestedBoard(reply: string): ParsedReply {
  const jsonBlocks: string[] = [];
  function removeBlock(_match: string, json: string): string {
    jsonBlocks.push(json);
    return '';
  }
  const markdown = reply
    .replace(FENCED_JSON_PATTERN, removeBlock)
    .replace(UNFENCED_JSON_PATTERN, removeBlock)
    .trim();
  const board = jsonBlocks.map(parseBoard).find(Boolean) ?? null;
  return { markdown, board, hasInvalidBoard: jsonBlocks.length > 0 && !board };
}

export function createBoardFromSuggestion(
  id: string,
  { name, supplyMa }: SuggestedBoard,
): Board {
  return {
    id,
    name,
    supplyMa,
    isSupplyEstimated: supplyMa !== null,
    createdAt: Date.now(),
  };
}
