import {useTranslation} from 'react-i18next';
import {ListCard} from '../cards/ListCard';
import {ListRow} from '../lists/ListRow';
import {BottomSheet} from '../sheets/BottomSheet';

function listMoves(index, lastIndex) {
  return [
    index > 1 && {name: 'first', icon: 'arrow-collapse-up', targetIndex: 0},
    index > 0 && {name: 'up', icon: 'arrow-up', targetIndex: index - 1},
    index < lastIndex && {
      name: 'down',
      icon: 'arrow-down',
      targetIndex: index + 1,
    },
    index < lastIndex - 1 && {
      name: 'last',
      icon: 'arrow-collapse-down',
      targetIndex: lastIndex,
    },
  ].filter(Boolean);
}

export function StopMenuSheet({
  client,
  index,
  stopCount,
  onMove,
  onRemove,
  onClose,
}) {
  const {t} = useTranslation('stops');
  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      title={t('numberedStop', {number: index + 1, name: client.name})}>
      <ListCard>
        {listMoves(index, stopCount - 1).map(({name, icon, targetIndex}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`edit.moves.${name}`)}
            onPress={() => onMove(client, targetIndex)}
          />
        ))}
        <ListRow
          icon="delete-outline"
          tone="error"
          title={t('common:actions.remove')}
          onPress={onRemove}
        />
      </ListCard>
    </BottomSheet>
  );
}
