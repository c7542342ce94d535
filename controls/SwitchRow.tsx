import { Switch } from 'react-native';
import { usePalette } from '../contexts/theme';
import type { FieldBinding } from '../contexts/useDraft';
import { ListRow } from './ListRow';

interface SwitchRowProps extends FieldBinding<boolean> {
  label: string;
  description?: string;
}

export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      title={label}
      subtitle={description}
      trailing={
        <Switch
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: palette.dim, true: palette.accent }}
        />
      }
    />
  );
}
