import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {InputBox} from './InputBox';

/** Shows a chosen value, as `text`, in the box of an input. */
export function SelectBox({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  error,
  onPress,
}) {
  const {t} = useTranslation();
  const displayedText = text || placeholder || t('form.choose');
  return (
    <InputBox
      isInvalid={Boolean(error)}
      onPress={onPress}
      accessibilityLabel={label}
      aria-valuetext={displayedText}>
      <AppText
        variant="input"
        color={text ? 'text' : 'textSecondary'}
        style={styles.text}>
        {displayedText}
      </AppText>
      <Icon name={icon} size={22} style={styles.icon} />
    </InputBox>
  );
}

const styles = StyleSheet.create({
  text: {flex: 1, padding: spacing.md, paddingRight: spacing.xs},
  icon: {marginRight: spacing.md},
});
