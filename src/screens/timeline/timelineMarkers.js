import {getInitials} from '../../domain/initials';
import {POINT_FLAG_STYLES} from './pointFlagStyles';

const DOT_SIZE = 16;
const LABELLED_SIZE = 28;
const USER_SIZE = 34;
const SELECTED_SIZE_INCREASE = 6;

/** The row types that are always on the map. The others are dots while selected. */
const MARKER_STYLES = {
  start: (_row, {t}) => ({
    tone: 'success',
    label: t('map.startLetter'),
    accessibilityLabel: t('map.start'),
  }),
  end: (_row, {t}) => ({
    tone: 'neutral',
    // A day often ends at its last visit, whose number says more.
    zIndex: 0,
    label: t('map.endLetter'),
    accessibilityLabel: t('map.end'),
  }),
  visit: ({record, visitNumber}, {t}) => ({
    tone: record.awayFromClient || record.mocked ? 'warning' : 'info',
    label: String(visitNumber),
    accessibilityLabel: t('map.visit', {number: visitNumber}),
  }),
  unscheduledStop: (_row, {t}) => ({
    tone: 'warning',
    label: '',
    size: DOT_SIZE,
    accessibilityLabel: t('map.stop'),
  }),
  latestPosition: (_row, {user}) => ({
    tone: 'info',
    label: getInitials(user.name),
    size: USER_SIZE,
    accessibilityLabel: user.name,
  }),
};

function getMarkerStyle(row, context) {
  if (row.type in MARKER_STYLES) {
    return MARKER_STYLES[row.type](row, context);
  }
  return {
    tone: POINT_FLAG_STYLES[row.type]?.tone ?? 'accent',
    label: '',
    size: DOT_SIZE,
    zIndex: 0,
    accessibilityLabel: context.t('map.selected'),
  };
}

/** A later row's marker covers an earlier one's, unless that one is selected. */
export function createTimelineMarkers(rows, context) {
  return rows.flatMap((row, rowIndex) => {
    const isPermanent = row.type in MARKER_STYLES;
    const isSelected = row.id === context.selectedId;
    const isRaised = isPermanent && isSelected;
    const visiblePoints = isPermanent || isSelected ? row.points : [];
    const {
      tone,
      size = LABELLED_SIZE,
      zIndex = rowIndex + 1,
      ...labels
    } = getMarkerStyle(row, context);
    return visiblePoints.map(({lat, lng}, pointIndex) => ({
      id: `${row.id}:${pointIndex}`,
      rowId: row.id,
      lat,
      lng,
      color: context.tones[tone].fill,
      size: isRaised ? size + SELECTED_SIZE_INCREASE : size,
      zIndex: isRaised ? rows.length + 1 : zIndex,
      ...labels,
    }));
  });
}
