import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Column, Row} from '../../components';
import {useStyles} from '../../hooks/useStyles';

const STEPS = ['file', 'mapping', 'preview'];
// Three labels share one line that does not scroll.
const MAX_FONT_SCALE = 1.2;

export function StepIndicator({currentStep}) {
  const {t} = useTranslation('imports');
  const styles = useStyles(createStyles);
  const currentIndex = STEPS.indexOf(currentStep);
  const label = t('steps.position', {
    number: currentIndex + 1,
    total: STEPS.length,
  });

  return (
    <Row accessible role="group" aria-label={label} align="flex-start">
      {STEPS.map((step, index) => (
        <Column key={step} gap="xs" style={styles.step}>
          <View
            style={[styles.bar, index <= currentIndex && styles.reachedBar]}
          />
          <AppText
            variant="chip"
            color={index === currentIndex ? 'link' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t(`steps.${step}`)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const createStyles = ({colors}) =>
  StyleSheet.create({
    step: {flex: 1},
    bar: {height: 4, borderRadius: 2, backgroundColor: colors.divider},
    reachedBar: {backgroundColor: colors.link},
  });
