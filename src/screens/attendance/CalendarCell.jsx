import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useFormatters} from '../../hooks/useFormatters';
import {useStyles} from '../../hooks/useStyles';
import {CALENDAR_STYLES, getDisplayStatus} from './attendanceStyles';

/** Seven columns cannot grow with the text; a day's sheet has it at full size. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;

export const CELL_HEIGHT = 48;

const RING_WIDTH = 2;

function getCellStyle({leave, isWorkingDay}, status) {
  const {icon, tone} = CALENDAR_STYLES[status];
  // An absence with a pending request is in both totals, so it has both marks.
  if (status === 'absent' && leave) {
    return {icon: CALENDAR_STYLES.pendingLeave.icon, tone, isTinted: true};
  }
  // Leave on a non-working day is not in the totals, so it has no tint.
  const isTinted = status === 'leave' ? isWorkingDay : Boolean(icon);
  return {icon, tone, isTinted};
}

export function CalendarCell({day, isToday, onPress}) {
  const {t} = useTranslation('attendance');
  const {formatLongDate} = useFormatters();
  const {tones} = useAppTheme();
  const styles = useStyles(createStyles);
  const status = getDisplayStatus(day);
  const {icon, tone, isTinted} = getCellStyle(day, status);

  return (
    <Touchable
      accessibilityLabel={`${formatLongDate(day.date)}: ${t(`statuses.${status}`)}`}
      // The calendar's pan responder would cancel a tap that moves by one pixel.
      cancelable={false}
      onPress={() => onPress(day.date)}
      style={[styles.cell, isToday && styles.today]}>
      <View
        style={[
          styles.content,
          isTinted && {backgroundColor: tones[tone].background},
        ]}>
        <AppText
          variant="link"
          color={tone}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}>
          {Number(day.date.slice(-2))}
        </AppText>
        {icon && <Icon name={icon} size={14} color={tone} />}
        {!icon && isToday && (
          <Icon name="circle-medium" size={14} color="link" />
        )}
      </View>
    </Touchable>
  );
}

const createStyles = ({colors, radii}) =>
  StyleSheet.create({
    cell: {
      height: CELL_HEIGHT,
      borderWidth: RING_WIDTH,
      borderColor: 'transparent',
      borderRadius: radii.control,
    },
    today: {borderColor: colors.link},
    content: {
      flex: 1,
      alignItems: 'center',
      paddingTop: 3,
      borderRadius: radii.control - RING_WIDTH,
    },
  });
