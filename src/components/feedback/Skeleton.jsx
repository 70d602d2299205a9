import {View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {radii} from '../../theme/metrics';

/** A block in the shape of content that is loading, for use in a SkeletonGroup. */
export function Skeleton({width = '100%', height = 12, radius = radii.chip}) {
  const {colors} = useAppTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.divider,
      }}
    />
  );
}
