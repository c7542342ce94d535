import { AiClientError, type AiClient } from '../services/AiClient';

export type CannedAiMode = 'canned' | 'slow' | 'failing';

const DELAYS_MS: Record<CannedAiMode, number> = {
  canned: 300,
  slow: 10_000,
  failing: 300,
};

const NOTICE = '**This is a canned reply.** No model was asked.';

const RIG_REPLY = `A real answer looks like this:

- Put the **tuner** first, so that it hears a clean signal.
- Leave about *20%* headroom on the supply.
- Give digital pedals their own isolated outputs.`;

const DOCTOR_REPLY = `A real answer starts with questions:

1. Which **strings and frets** are affected?
2. Did it start after new strings, or a change in the weather?`;

const SUGGESTED_BOARD = {
  name: 'Canned board',
  supplyMa: 500,
  pedals: [
    { name: 'Mini tuner', category: 'tuner', currentMa: 40, voltage: 9 },
    { name: 'Green overdrive', category: 'drive', currentMa: 10, voltage: 9 },
    { name: 'Analogue delay', category: 'delay', currentMa: 35, voltage: 9 },
  ],
};

const BOARD_REPLY = `Three pedals that cover most of the same ground.

\`\`\`json
${JSON.stringify(SUGGESTED_BOARD)}
\`\`\``;

/** An `AiClient` that answers with fixed text. `getMode` is read on every send. */
export function createCannedAiClient(getMode: () => CannedAiMode): AiClient {
  return {
    isConfigured: true,
    async send(thread, message) {
      const mode = getMode();
      await new Promise(resolve => setTimeout(resolve, DELAYS_MS[mode]));
      if (mode === 'failing') {
        throw new AiClientError('httpStatus', 'Simulated status 503');
      }
      if (thread.kind === 'doctor') {
        return `${NOTICE}\n\n${DOCTOR_REPLY}`;
      }
      const isBoardRequest = /(budget|dream) version/i.test(message.text);
      return `${NOTICE}\n\n${isBoardRequest ? BOARD_REPLY : RIG_REPLY}`;
    },
  };
}
