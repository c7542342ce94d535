import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalette } from '../contexts/theme';
import { useFileUri } from '../contexts/useFileUri';
import type { FilePath } from '../services/FileStore';
import { sizes } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StoredPhotoProps {
  path: FilePath;
  /** The screen-reader label. */
  label: string;
  /** Sets the size of the frame that the photo is fitted into. */
  style: StyleProp<ViewStyle>;
}

export function StoredPhoto({ path, label, style }: StoredPhotoProps) {
  const palette = usePalette();
  const { data: uri } = useFileUri(path);
  return (
    <View style={[styles.frame, { backgroundColor: palette.panel }, style]}>
      {uri ? (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {uri === null && (
        <>
          <Icon name="image-off-outline" color="dim" />
          <Text variant="annotation" color="dim" align="center">
            The photo is missing
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.borderRadius,
  },
});
