import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {AppText, Card, IconDisc} from '../../components';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

const useNoCaption = () => null;

/** Its caption is live, from the `useCaption` hook, or fixed, from `captionKey`. */
export function MoreTile({
  labelKey,
  icon,
  tone,
  captionKey,
  useCaption = useNoCaption,
  onPress,
}) {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const caption = useCaption() ?? t(captionKey);

  return (
    <Card
      accessibilityLabel={t(labelKey)}
      accessibilityHint={caption}
      onPress={onPress}
      style={
        fontScale < SINGLE_COLUMN_FONT_SCALE
          ? styles.halfWidth
          : styles.fullWidth
      }>
      <IconDisc icon={icon} tone={tone} />
      <View>
        <AppText variant="button">{t(labelKey)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
  fullWidth: {width: '100%'},
});
