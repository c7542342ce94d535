import { useBoardWithPedals } from '../../contexts/queries/boards';
import { formatBoardSummary } from '../../model/boardSummary';
import type { ChatAttachment, ChatKind } from '../../model/chatRequest';

/** The current summary of a thread's board or instrument. It is null once that is deleted. */
export function useSummaryAttachment(
  kind: ChatKind,
  contextId: string | null,
): { attachment: ChatAttachment | null; isLoading: boolean } {
  const { data, isPending } = useBoardWithPedals(
    kind === 'rig' ? contextId : null,
  );
  return {
    attachment: data
      ? { type: 'board', text: formatBoardSummary(data.board, data.pedals) }
      : null,
    isLoading: isPending,
  };
}
