import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsTabScreen} from '../../hooks/useIsTabScreen';
import {useStyles} from '../../hooks/useStyles';
import {IconButton} from '../buttons/IconButton';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

export function ScreenHeader({title, action}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const isTabScreen = useIsTabScreen();
  const stackTitleVariant = useHasLargeText() && action ? 'section' : 'header';
  // Both are undefined on the screens that are shown outside a navigator.
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFirstRoute = navigation?.getState().routes[0].key === route?.key;

  return (
    <Row gap="md" style={styles.header}>
      {!isTabScreen && !isFirstRoute && (
        <IconButton
          icon="chevron-left"
          size={30}
          label={t('actions.back')}
          onPress={navigation.goBack}
          style={styles.back}
        />
      )}
      <AppText
        role={title ? 'heading' : undefined}
        variant={isTabScreen ? 'title' : stackTitleVariant}
        numberOfLines={2}

        style={styles.title}>
        {title}
      </AppText>
      {action && <View style={styles.action}>{action}</View>}
    </Row>
  );
}

const createStyles = ({sizes, spacing}) =>
  StyleSheet.create({
    header: {
      minHeight: sizes.control,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    back: {marginHorizontal: -spacing.md},
    title: {flex: 1},
    action: {maxWidth: '45%'},
  });
