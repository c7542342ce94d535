import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../../contexts/theme';
import { Button } from '../../../controls/Button';
import { StoredPhoto } from '../../../controls/StoredPhoto';
import type { FilePath } from '../../../services/FileStore';
import { spacing } from '../../../theme';

interface PhotoViewerProps {
  path: FilePath;
  label: string;
  onClose(): void;
}

export function PhotoViewer({ path, label, onClose }: PhotoViewerProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const frameStyle = {
    backgroundColor: palette.panel,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };
  return (
    <Modal
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <View style={[styles.fill, frameStyle]}>
        <StoredPhoto path={path} label={label} style={styles.fill} />
        <Button label="Close" onPress={onClose} style={styles.closeButton} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closeButton: { margin: spacing.lg },
});
