import { StyleSheet } from 'react-native';
import { Button } from '../../../controls/Button';
import { Row } from '../../../controls/Row';
import { Text } from '../../../controls/Text';

interface RetryRowProps {
  message: string;
  onRetry(): void;
}

/** One row, so that the editor stays usable above the keyboard. The mutation's toast gives the cause. */
export function RetryRow({ message, onRetry }: RetryRowProps) {
  return (
    <Row>
      <Text role="alert" variant="label" color="bad" style={styles.message}>
        {message}
      </Text>
      <Button label="Try again" onPress={onRetry} />
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
