import {useTranslation} from 'react-i18next';
import {
  AppText,
  Column,
  IconDisc,
  LinkButton,
  ListCard,
  ListRow,
} from '../../components';

const TOPICS = [
  {name: 'when', icon: 'clock-outline', tone: 'success'},
  {name: 'purpose', icon: 'map-marker-path', tone: 'info'},
  {name: 'audience', icon: 'account-eye-outline', tone: 'accent'},
];

/** Google Play requires this text to name collection while the app is closed. */
export function LocationDisclosure({onOpenSettings}) {
  const {t} = useTranslation('workDay');
  return (
    <>
      <Column gap="sm" align="center">
        <IconDisc icon="map-marker-radius-outline" tone="info" size={72} />
        <AppText variant="title" align="center" role="heading">
          {t('disclosure.title')}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t('disclosure.message')}
        </AppText>
      </Column>
      <ListCard>
        {TOPICS.map(({name, icon, tone}) => (
          <ListRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`disclosure.${name}.title`)}
            subtitle={t(`disclosure.${name}.message`)}
          />
        ))}
      </ListCard>
      <Column gap="xs" align="center">
        <AppText variant="detail" color="textSecondary" align="center">
          {t('disclosure.promptHint')}
        </AppText>
        <LinkButton
          label={t('common:actions.openSettings')}
          onPress={onOpenSettings}
        />
      </Column>
    </>
  );
}
