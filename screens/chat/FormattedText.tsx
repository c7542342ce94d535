import { Text as NativeText, StyleSheet, View } from 'react-native';
import { Text } from '../../controls/Text';
import type { TextBlock } from '../../text/parseMarkdown';
import { fonts, spacing } from '../../theme';

function FormattedBlock({ block }: { block: TextBlock }) {
  if (block.type === 'listItem') {
    return (
      <View style={styles.listItem}>
        <Text color="accent">{block.marker}</Text>
        <View style={styles.listItemContent}>
          <FormattedText blocks={block.blocks} />
        </View>
      </View>
    );
  }
  const isHeading = block.type === 'heading';
  return (
    <Text
      selectable
      role={isHeading ? 'heading' : undefined}
      variant={isHeading ? 'label' : 'body'}
      style={styles.paragraph}
    >
      {block.spans.map((span, index) => (
        <NativeText key={index} style={span.styles.map(name => styles[name])}>
          {span.text}
        </NativeText>
      ))}
    </Text>
  );
}

export function FormattedText({ blocks }: { blocks: TextBlock[] }) {
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) => (
        <FormattedBlock key={index} block={block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.sm },
  paragraph: { fontVariant: ['proportional-nums'] },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listItemContent: { flex: 1 },
  strong: { fontFamily: fonts.semiBold },
  // No italic face is bundled and iOS does not synthesize one, so emphasis is also heavier.
  em: { fontFamily: fonts.medium, fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  code: { fontFamily: fonts.monospace },
});
