import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../controls/IconButton';
import { PickerTrigger } from '../../../controls/PickerTrigger';
import type { FretboardPage } from './fretboardPages';

interface PageSelectorProps {
  pages: FretboardPage[];
  page: FretboardPage;
  onSelect(page: FretboardPage): void;
}

export function PageSelector({ pages, page, onSelect }: PageSelectorProps) {
  const index = pages.indexOf(page);
  const label = page.content.kind === 'chord' ? 'Shape' : 'Position';
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-left"
        label={`Previous ${label.toLowerCase()}`}
        disabled={index === 0}
        onPress={() => onSelect(pages[index - 1])}
      />
      <View style={styles.picker}>
        <PickerTrigger
          label={label}
          options={pages.map(value => ({ value, label: value.label }))}
          value={page}
          onChange={onSelect}
        />
      </View>
      <IconButton
        icon="arrow-right"
        label={`Next ${label.toLowerCase()}`}
        disabled={index === pages.length - 1}
        onPress={() => onSelect(pages[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  picker: { flexShrink: 1 },
});
