import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  ListRow,
  Logo,
  Row,
  Screen,
} from '../../components';
import {ROUTES} from '../../constants/routes';
import {WelcomeIllustration} from './WelcomeIllustration';

const BENEFITS = [
  {key: 'work', icon: 'storefront-outline', tone: 'info'},
  {key: 'offline', icon: 'cloud-check-outline', tone: 'success'},
  {key: 'privacy', icon: 'shield-check-outline', tone: 'accent'},
];

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation('auth');
  return (
    <Screen
      header={null}
      background="card"
      footer={
        <Button
          label={t('welcome.start')}
          onPress={() => navigation.navigate(ROUTES.signIn)}
        />
      }>
      <Row gap="md">
        <Logo size={40} />
        <AppText aria-hidden variant="title">
          {t('common:appName')}
        </AppText>
      </Row>
      <WelcomeIllustration />
      <AppText role="heading" variant="headline">
        {t('welcome.title')}
      </AppText>
      <Column gap="lg">
        {BENEFITS.map(({key, icon, tone}) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`welcome.${key}.title`)}
            subtitle={t(`welcome.${key}.message`)}
          />
        ))}
      </Column>
    </Screen>
  );
}
