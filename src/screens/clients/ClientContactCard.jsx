import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {
  AppText,
  DetailRow,
  IconDisc,
  ListCard,
  ListRow,
  NotSyncedMark,
  Row,
} from '../../components';
import {findPhoneNumber} from '../../domain/client';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {useIsRecordPending} from '../../hooks/useIsRecordPending';
import {useSnackbar} from '../../hooks/useSnackbar';
import {sizes} from '../../theme/metrics';

export function ClientContactCard({client}) {
  const {t} = useTranslation('clients');
  const isPending = useIsRecordPending('client', client.id);
  const hasLargeText = useHasLargeText();
  return (
    <ListCard>
      <Row gap="md">
        {!hasLargeText && (
          <IconDisc icon="storefront-outline" size={sizes.control} />
        )}
        <View style={styles.heading}>
          <AppText role="heading" variant="header">
            {client.name}
          </AppText>
          {client.addressLine && (
            <AppText color="textSecondary" selectable>
              {client.addressLine}
            </AppText>
          )}
          {isPending && <NotSyncedMark />}
        </View>
      </Row>
      {client.contact && <ContactRow contact={client.contact} />}
      {client.code && (
        <DetailRow label={t('fields.code')} value={client.code} />
      )}
    </ListCard>
  );
}

function ContactRow({contact}) {
  const {t} = useTranslation('clients');
  const showSnackbar = useSnackbar();
  const phoneNumber = findPhoneNumber(contact);

  if (!phoneNumber) {
    return <DetailRow label={t('fields.contact')} value={contact} />;
  }
  return (
    <ListRow
      title={contact}
      subtitle={t('detail.call')}
      trailing={<IconDisc icon="phone-outline" tone="success" />}
      onPress={() =>
        Linking.openURL(`tel:${phoneNumber}`).catch(() =>
          showSnackbar(t('detail.callFailed')),
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: {flex: 1},
});
