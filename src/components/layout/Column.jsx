import {View} from 'react-native';
import {spacing} from '../../theme/metrics';

export function Column({gap = 'md', align, style, ...viewProps}) {
  return (
    <View
      style={[{gap: spacing[gap], alignItems: align}, style]}
      {...viewProps}
    />
  );
}
