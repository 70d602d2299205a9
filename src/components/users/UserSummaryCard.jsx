import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {Avatar} from '../badges/Avatar';
import {StatusChip} from '../badges/StatusChip';
import {Card} from '../cards/Card';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

const ROLE_TONES = {employee: 'neutral', manager: 'info', admin: 'accent'};

/** Heads a user's page. `children` are further chips, shown beside the role. */
export function UserSummaryCard({user, children}) {
  const {t} = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && (
          <Avatar
            name={user.name}
            size={isNarrow ? 40 : 64}
            tone={user.active ? undefined : 'neutral'}
          />
        )}
        <Column gap="xs" style={styles.details}>
          <AppText variant="header">{user.name}</AppText>
          {user.email && (
            <AppText
              color="textSecondary"
              selectable
              numberOfLines={1}
              adjustsFontSizeToFit>
              {user.email}
            </AppText>
          )}
          <Row isWrapping>
            <StatusChip
              label={t(`roles.${user.role}`)}
              tone={ROLE_TONES[user.role]}
            />
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({details: {flex: 1}});
