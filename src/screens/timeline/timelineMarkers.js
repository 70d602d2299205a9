import {getInitials} from '../../domain/initials';
import {POINT_FLAG_STYLES} from './pointFlagStyles';

const DOT_SIZE = 16;
const LABELLED_SIZE = 28;
const SELECTED_SIZE_RATIO = 1.4;

/** The row types that are always on the map. The others are dots while selected. */
const MARKER_STYLES = {
  start: (_row, {t}) => ({
    tone: 'success',
    label: t('map.startLetter'),
    accessibilityLabel: t('map.start'),
  }),
  end: (_row, {t}) => ({
    tone: 'neutral',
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
    size: 34,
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
    accessibilityLabel: context.t('map.selected'),
  };
}

/** A later row's marker covers an earlier one's, and the selected row's covers all. */
export function createTimelineMarkers(rows, context) {
  return rows.flatMap((row, rowIndex) => {
    const isSelected = row.id === context.selectedId;
    const visiblePoints =
      isSelected || row.type in MARKER_STYLES ? row.points : [];
    const {
      tone,
      size = LABELLED_SIZE,
      ...labels
    } = getMarkerStyle(row, context);
    return visiblePoints.map(({lat, lng}, pointIndex) => ({
      id: `${row.id}:${pointIndex}`,
      rowId: row.id,
      lat,
      lng,
      color: context.tones[tone].fill,
      size: isSelected ? Math.round(size * SELECTED_SIZE_RATIO) : size,
      zIndex: isSelected ? rows.length : rowIndex,
      ...labels,
    }));
  });
}
