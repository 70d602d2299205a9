import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';
import {useFieldReveal} from './useFieldReveal';

/** Puts a label above an input, and its error or else its hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional = false,
  isFocused = false,
  style,
  children,
}) {
  const {t} = useTranslation();
  const viewRef = useFieldReveal({isFocused, isInvalid: Boolean(error)});
  return (
    <Column ref={viewRef} collapsable={false} gap="xs" style={style}>
      {Boolean(label) && (
        <AppText variant="label" style={styles.label}>
          {label}
          {isOptional && (
            <AppText variant="labelLight" color="textSecondary">
              {` ${t('form.optional')}`}
            </AppText>
          )}
        </AppText>
      )}
      {children}
      {Boolean(error) && (
        <Row aria-live="polite" gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size={18} color="error" />
          <AppText
            role="alert"
            variant="detail"
            color="error"
            style={styles.error}>
            {error}
          </AppText>
        </Row>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="detail" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: {paddingBottom: 2},
  error: {flex: 1},
});
