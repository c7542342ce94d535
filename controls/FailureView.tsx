import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FailureViewProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** A full-screen error that needs neither navigation nor storage. */
export function FailureView({ title, message, onRetry }: FailureViewProps) {
  return (
    <SafeAreaView style={styles.container}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="alert-circle-outline" title={title} message={message}>
          <Button type="primary" label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { flexGrow: 1 },
});
