import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../contexts/theme';
import { spacing } from '../theme';

export function LoadingView() {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={palette.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
