import {View} from 'react-native';
import {getInitials} from '../../domain/initials';
import {IconDisc} from './IconDisc';

const AVATAR_TONES = ['info', 'success', 'accent', 'warning'];

/** Gives a name the same tone on every screen and phone. */
function getNameTone(name) {
  const hash = Array.from(name).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_TONES[hash % AVATAR_TONES.length];
}

export function Avatar({name, size, tone = getNameTone(name)}) {
  return (
    <View aria-hidden>
      <IconDisc text={getInitials(name)} tone={tone} size={size} />
    </View>
  );
}
