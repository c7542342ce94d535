import { View } from 'react-native';
import { GUIDE_IDS } from '../../../assets/guides/Guide';
import { GUIDES } from '../../../assets/guides/guides';
import { ListRow } from '../../../controls/ListRow';
import { Screen } from '../../../controls/Screen';
import { Text } from '../../../controls/Text';
import type { ScreenProps } from '../../../routes';
import { GUIDE_ICONS } from './guideIcons';

export default function GuidesScreen({ navigation }: ScreenProps<'Guides'>) {
  return (
    <Screen title="Guides">
      <View>
        {GUIDE_IDS.map(guideId => {
          const { title, summary, duration, frequency } = GUIDES[guideId];
          return (
            <ListRow
              key={guideId}
              icon={GUIDE_ICONS[guideId]}
              title={title}
              subtitle={`${summary}\n${duration} · ${frequency}`}
              onPress={() => navigation.navigate('Guide', { guideId })}
            />
          );
        })}
      </View>
      <Text variant="caption" color="dim">
        Where your instrument’s maker says something different, follow the
        maker.
      </Text>
    </Screen>
  );
}
