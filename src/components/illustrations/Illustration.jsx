import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {Icon} from '../text/Icon';
import {Scene} from './Scene';

const SIZE = 140;
const NARROW_SIZE = 100;

/** A scene on a tinted circle. `icon` is drawn on the `clipboard` scene's page. */
export function Illustration({scene, icon, badgeIcon, badgeTone}) {
  const {colors, tones} = useAppTheme();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View aria-hidden style={isNarrowScreen && styles.narrow}>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={SIZE / 2}
          cy={SIZE / 2}
          r={SIZE / 2}
          fill={tones.info.background}
        />
        <Scene name={scene} lineColor={colors.link} fillColor={colors.card} />
      </Svg>
      {icon && <Icon name={icon} size={44} color="link" style={styles.icon} />}
      {badgeIcon && (
        <View style={[styles.badge, {backgroundColor: tones[badgeTone].chart}]}>
          <Icon name={badgeIcon} size={26} color="onPrimary" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  narrow: {
    margin: (NARROW_SIZE - SIZE) / 2,
    transform: [{scale: NARROW_SIZE / SIZE}],
  },
  icon: {position: 'absolute', top: 37, left: 48},
  badge: {
    position: 'absolute',
    top: 90,
    left: 94,
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: 20,
  },
});
