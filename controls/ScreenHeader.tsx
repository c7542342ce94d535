import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  /** IconButtons at the end of the title row. */
  actions?: ReactNode;
  /** Text that the info toggle shows. */
  help?: string;
  /** Content of the grey panel below the title, usually pickers. */
  panel?: ReactNode;
}

export function ScreenHeader({
  title,
  actions,
  help,
  panel,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isStackRoot = useNavigationState(state => state.routes[0].key === key);
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {!isStackRoot && (
          <IconButton
            icon="chevron-left"
            label="Back"
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          style={[styles.title, isStackRoot && styles.rootTitle]}
        >
          {title}
        </Text>
        {actions}
        {help ? (
          <IconButton
            icon={
              isHelpVisible ? 'information-off-outline' : 'information-outline'
            }
            label="Help"
            aria-expanded={isHelpVisible}
            onPress={() => setIsHelpVisible(!isHelpVisible)}
          />
        ) : null}
      </View>
      {isHelpVisible && (
        <ScrollView tabIndex={0} style={styles.help}>
          <Text color="dim">{help}</Text>
        </ScrollView>
      )}
      {panel ? <View style={styles.panel}>{panel}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  rootTitle: { marginLeft: spacing.md },
  help: {
    maxHeight: 200,
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.sm,
  },
  panel: { paddingHorizontal: spacing.lg },
});
