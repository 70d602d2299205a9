import {createContext, useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Avatar, ListCard, ListRow, Row, Screen} from '../../components';
import {ROUTES} from '../../constants/routes';
import {selectCompany, selectCurrentUser} from '../../store/selectors/session';
import {MoreTile} from './MoreTile';

/** The routes that the grid offers, provided by the tab navigator. */
export const TileRoutesContext = createContext([]);

export function MoreScreen({navigation}) {
  const {t} = useTranslation();
  const tileRoutes = useContext(TileRoutesContext);
  const user = useSelector(selectCurrentUser);
  const company = useSelector(selectCompany);

  return (
    <Screen title={t('more.title')}>
      <ListCard>
        <ListRow
          leading={<Avatar name={user.name} />}
          title={user.name}
          subtitle={`${t(`roles.${user.role}`)} · ${company.name}`}
          hasChevron
          onPress={() => navigation.navigate(ROUTES.profile)}
        />
      </ListCard>
      <Row gap="md" align="stretch" isWrapping>
        {tileRoutes.map(({name, tile}) => (
          <MoreTile
            key={name}
            {...tile}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </Row>
    </Screen>
  );
}
