import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {sizes} from '../../theme/metrics';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

const TEXT_SIZE_RATIO = 0.35;

/** A tinted disc that holds an icon, or a short `text` such as a stop number. */
export function IconDisc({icon, text, tone = 'info', size = sizes.disc}) {
  const {tones} = useAppTheme();
  const radius = size / 2;
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: radius,
          backgroundColor: tones[tone].background,
        },
      ]}>
      {icon ? (
        <Icon name={icon} size={radius} color={tone} />
      ) : (
        <AppText
          variant="labelStrong"
          color={tone}
          allowFontScaling={false}
          style={{fontSize: size * TEXT_SIZE_RATIO, lineHeight: radius}}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
});
