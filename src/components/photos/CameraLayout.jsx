import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../hooks/useStyles';
import {Column} from '../layout/Column';
import {PinnedBar} from '../layout/PinnedBar';
import {AppText} from '../text/AppText';

/** A picture above a hint and its controls, for the viewfinder and the review. */
export function CameraLayout({hint, controls, children}) {
  const styles = useStyles(createStyles);
  return (
    <Column gap="lg" style={styles.frame}>
      <View style={styles.picture}>{children}</View>
      <PinnedBar style={styles.controls}>
        <AppText color="textSecondary" align="center">
          {hint}
        </AppText>
        {controls}
      </PinnedBar>
    </Column>
  );
}

const createStyles = ({colors, radii, spacing}) =>
  StyleSheet.create({
    frame: {flex: 1, padding: spacing.lg, paddingTop: spacing.xs},
    controls: {gap: spacing.lg},
    picture: {
      flex: 1,
      borderRadius: radii.card,
      overflow: 'hidden',
      backgroundColor: colors.card,
    },
  });
