import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../controls/Notice';
import type { ChatMessage } from '../../model/chat';
import { extractSuggestedBoard } from '../../model/suggestedBoard';
import { parseMarkdown } from '../../text/parseMarkdown';
import { spacing } from '../../theme';
import { FormattedText } from './FormattedText';
import { SuggestedBoardCard } from './SuggestedBoardCard';

// Memoized, so that typing the next message does not parse every reply again.
export const AssistantMessage = memo(
  ({ message }: { message: ChatMessage }) => {
    const { markdown, board, hasInvalidBoard } = extractSuggestedBoard(
      message.text,
    );
    return (
      <View style={styles.message}>
        <FormattedText blocks={parseMarkdown(markdown)} />
        {board && (
          <SuggestedBoardCard messageId={message.id} suggestion={board} />
        )}
        {hasInvalidBoard && (
          <Notice
            type="info"
            title="No board to save"
            message="The pedal list didn’t arrive in full. Ask for it again."
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({
  message: { gap: spacing.md },
});
