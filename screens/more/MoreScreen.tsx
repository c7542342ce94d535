import { View } from 'react-native';
import { ListRow } from '../../controls/ListRow';
import { Screen } from '../../controls/Screen';
import type { ScreenProps } from '../../routes';

const DESTINATIONS = [
  {
    route: 'Room',
    icon: 'home-thermometer-outline',
    subtitle: 'Humidity and temperature where you keep your instruments',
  },
  {
    route: 'Sessions',
    icon: 'notebook-outline',
    subtitle: 'Song ideas with chords, tab, photos and clips',
  },
  {
    route: 'Guides',
    icon: 'book-open-variant',
    subtitle: 'Strings, fretboard, humidity, setup and storage',
  },
  {
    route: 'Instruments',
    icon: 'guitar-electric',
    subtitle: 'Your instruments and their tunings',
  },
  {
    route: 'Settings',
    icon: 'cog-outline',
    subtitle: 'Reference pitch, units, theme and backup',
  },
] as const;

export default function MoreScreen({ navigation }: ScreenProps<'More'>) {
  return (
    <Screen title="More">
      <View>
        {DESTINATIONS.map(({ route, icon, subtitle }) => (
          <ListRow
            key={route}
            icon={icon}
            title={route}
            subtitle={subtitle}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
    </Screen>
  );
}
