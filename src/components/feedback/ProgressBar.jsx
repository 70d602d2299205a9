import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';

const BAR_HEIGHT = 6;

/** `progress` is clamped to 0–1. `isInverse` is for use on the primary colour. */
export function ProgressBar({progress, label, isInverse = false}) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isInverse && styles.inverseTrack]}>
      <View
        style={[
          styles.bar,
          isInverse && styles.inverseBar,
          {width: `${percentage}%`},
        ]}
      />
    </View>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      borderRadius: BAR_HEIGHT / 2,
      backgroundColor: colors.divider,
    },
    bar: {
      height: BAR_HEIGHT,
      borderRadius: BAR_HEIGHT / 2,
      backgroundColor: colors.link,
    },
    inverseTrack: {backgroundColor: colors.onPrimaryMuted},
    inverseBar: {backgroundColor: colors.onPrimary},
  });
