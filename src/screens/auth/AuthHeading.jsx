import {StyleSheet, useWindowDimensions} from 'react-native';
import {AppText, Column, Logo} from '../../components';
import {useStyles} from '../../hooks/useStyles';

// On a shorter window, the logo would push the input under the keyboard.
const MIN_HEIGHT_FOR_LOGO = 700;

/** The logo, title and prompt of a sign-in step. `email` ends the prompt, in bold. */
export function AuthHeading({title, message, email}) {
  const styles = useStyles(createStyles);
  const {height} = useWindowDimensions();
  return (
    <Column gap="lg" align="center" style={styles.heading}>
      {height >= MIN_HEIGHT_FOR_LOGO && <Logo />}
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="headline" align="center">
          {title}
        </AppText>
        <AppText variant="input" color="textSecondary" align="center">
          {message}
        </AppText>
        {email && (
          <AppText
            variant="input"
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.email}>
            {email}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const createStyles = ({spacing, typography}) =>
  StyleSheet.create({
    heading: {paddingTop: spacing.sm, paddingBottom: spacing.lg},
    text: {alignSelf: 'stretch'},
    email: {...typography.strong, marginTop: -spacing.sm},
  });
