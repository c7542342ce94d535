import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/theme';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type ExpandableRowProps = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'trailing'
> & {
  children: ReactNode;
};

/** A list row that shows its children in place when pressed. */
export function ExpandableRow({
  trailing,
  children,
  ...props
}: ExpandableRowProps) {
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.container, { borderColor: palette.line }]}>
      <ListRow
        {...props}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
        trailing={
          <>
            {trailing}
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="dim"
            />
          </>
        }
      />
      {isExpanded && <View style={styles.details}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderBottomWidth: 1 },
  summary: { borderBottomWidth: 0 },
  details: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
