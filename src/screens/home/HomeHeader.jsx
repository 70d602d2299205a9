import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText, Avatar, Row, Touchable} from '../../components';
import {SyncChip} from '../../components/sync/SyncChip';
import {ROUTES} from '../../constants/routes';
import {useFormatters} from '../../hooks/useFormatters';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useToday} from '../../hooks/useToday';
import {selectCurrentUser} from '../../store/selectors/session';
import {sizes, spacing} from '../../theme/metrics';

export function HomeHeader() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatLongDate} = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const {name} = useSelector(selectCurrentUser);
  const [firstName] = name.split(' ');

  return (
    <Row gap="md" style={styles.header}>
      <View style={styles.greeting}>
        {!hasLargeText && (
          <AppText color="textSecondary">{formatLongDate(today)}</AppText>
        )}
        <AppText
          role="heading"
          variant={hasLargeText ? 'header' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit>
          {t('home.greeting', {name: firstName})}
        </AppText>
      </View>
      <SyncChip />
      {!isNarrowScreen && (
        <Touchable
          accessibilityLabel={t('home.openProfile')}
          onPress={() => navigation.navigate(ROUTES.profile)}
          style={styles.avatar}>
          <Avatar name={name} size={sizes.touchTarget} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  greeting: {flex: 1},
  avatar: {borderRadius: sizes.touchTarget / 2},
});
