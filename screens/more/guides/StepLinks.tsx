import { StackActions, useNavigation } from '@react-navigation/native';
import type { GuideStep, LinkId } from '../../../assets/guides/Guide';
import { GUIDES } from '../../../assets/guides/guides';
import { Button } from '../../../controls/Button';
import { Columns } from '../../../controls/Columns';
import type { IconName } from '../../../controls/Icon';
import type { RouteName } from '../../../routes';
import { GUIDE_ICONS } from './guideIcons';

const LINKS: Record<
  LinkId,
  { route: RouteName; icon: IconName; label: string }
> = {
  tuner: { route: 'Tune', icon: 'tune-vertical', label: 'Tuner' },
  intonation: {
    route: 'Intonation',
    icon: 'crosshairs',
    label: 'Intonation coach',
  },
  baseline: {
    route: 'BaselineEditor',
    icon: 'ruler',
    label: 'Record a baseline',
  },
  photoEstimate: {
    route: 'PhotoEstimate',
    icon: 'camera-outline',
    label: 'Estimate from photo',
  },
  snagTest: {
    route: 'SnagTest',
    icon: 'gesture-swipe-vertical',
    label: 'Snag test',
  },
  symptoms: { route: 'Symptoms', icon: 'stethoscope', label: 'Check symptoms' },
  room: { route: 'Room', icon: 'home-thermometer-outline', label: 'Room log' },
};

export function StepLinks({
  links = [],
  relatedGuide,
}: Pick<GuideStep, 'links' | 'relatedGuide'>) {
  const navigation = useNavigation();
  if (links.length === 0 && !relatedGuide) {
    return null;
  }
  // Pushing keeps this guide and its scroll position below, even when the target is another guide.
  return (
    <Columns>
      {links.map(linkId => {
        const { route, icon, label } = LINKS[linkId];
        return (
          <Button
            key={linkId}
            icon={icon}
            label={label}
            onPress={() => navigation.dispatch(StackActions.push(route))}
          />
        );
      })}
      {relatedGuide && (
        <Button
          icon={GUIDE_ICONS[relatedGuide]}
          label={GUIDES[relatedGuide].title}
          onPress={() =>
            navigation.dispatch(
              StackActions.push('Guide', { guideId: relatedGuide }),
            )
          }
        />
      )}
    </Columns>
  );
}
