import {getInitials} from '../../domain/initials';

const POSITION_MARKER_SIZE = 20;

export function createClientMarker({id, name, lat, lng}, color) {
  return {
    id,
    lat,
    lng,
    color,
    label: getInitials(name),
    accessibilityLabel: name,
  };
}

/** A small dot for where the user is or was. */
export function createPositionMarker({lat, lng}, color, accessibilityLabel) {
  return {
    id: 'position',
    lat,
    lng,
    color,
    label: '',
    size: POSITION_MARKER_SIZE,
    accessibilityLabel,
  };
}
