import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {IconButton} from '../buttons/IconButton';
import {RowButton} from '../buttons/RowButton';
import {Row} from '../layout/Row';
import {NumberedClientRow} from './NumberedClientRow';

/** A narrow screen has room only for the button that opens the menu. */
export const EditableStopRow = memo(({client, index, onMove, onOpenMenu}) => {
  const {t} = useTranslation('stops');
  const isNarrowScreen = useIsNarrowScreen();
  const {name} = client;
  return (
    <NumberedClientRow
      client={client}
      number={index + 1}
      control={
        <Row gap="none">
          {!isNarrowScreen && (
            <IconButton
              icon="arrow-up"
              size={20}
              color="link"
              label={t('edit.moveUpNamed', {name})}
              isDisabled={index === 0}
              onPress={() => onMove(client, index - 1)}
            />
          )}
          <RowButton
            icon="dots-vertical"
            label={t('edit.menuLabel')}
            accessibilityLabel={t('edit.menu', {name})}
            onPress={() => onOpenMenu(client)}
          />
        </Row>
      }
    />
  );
});
