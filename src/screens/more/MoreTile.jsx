import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText, Card, IconDisc} from '../../components';
import {spacing} from '../../theme/metrics';

const SINGLE_COLUMN_FONT_SCALE = 1.5;

const useNoCaption = () => null;

function useTileWidth() {
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = width - 2 * spacing.lg;
  return fontScale < SINGLE_COLUMN_FONT_SCALE
    ? Math.floor((gridWidth - spacing.md) / 2)
    : gridWidth;
}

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
  const tileWidth = useTileWidth();
  const caption = useCaption() ?? t(captionKey);

  return (
    <Card
      accessibilityLabel={t(labelKey)}
      accessibilityHint={caption}
      onPress={onPress}
      style={{width: tileWidth}}>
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
