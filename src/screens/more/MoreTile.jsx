import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText, Card, IconDisc} from '../../components';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {spacing} from '../../theme/metrics';

const useNoCaption = () => null;

function useTileWidth() {
  const {width} = useWindowDimensions();
  const gridWidth = width - 2 * spacing.lg;
  return useHasLargeText()
    ? gridWidth
    : Math.floor((gridWidth - spacing.md) / 2);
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
  const isNarrowScreen = useIsNarrowScreen();
  const caption = useCaption() ?? t(captionKey);

  return (
    <Card
      accessibilityLabel={t(labelKey)}
      accessibilityHint={caption}
      onPress={onPress}
      style={{
        width: tileWidth,
        padding: isNarrowScreen ? spacing.md : spacing.lg,
      }}>
      <IconDisc icon={icon} tone={tone} />
      <View>
        <AppText variant={isNarrowScreen ? 'labelStrong' : 'button'}>
          {t(labelKey)}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}
