import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar} from '../badges/Avatar';
import {StatusChip} from '../badges/StatusChip';
import {Card} from '../cards/Card';
import {Column} from '../layout/Column';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

const ROLE_TONES = {employee: 'neutral', manager: 'info', admin: 'accent'};

export function RoleChip({role}) {
  const {t} = useTranslation();
  return <StatusChip label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />;
}

/** Heads a user's page. `children` are further chips, shown beside the role. */
export function UserSummaryCard({user, children}) {
  return (
    <Card>
      <Row gap="lg">
        <Avatar
          name={user.name}
          size={64}
          tone={user.active ? undefined : 'neutral'}
        />
        <Column gap="xs" style={styles.details}>
          <AppText variant="header">{user.name}</AppText>
          {user.email && (
            <AppText color="textSecondary" selectable>
              {user.email}
            </AppText>
          )}
          <Row isWrapping>
            <RoleChip role={user.role} />
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({details: {flex: 1}});
