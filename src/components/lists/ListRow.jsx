import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {spacing} from '../../theme/metrics';
import {IconDisc} from '../badges/IconDisc';
import {StatusChipRow} from '../badges/StatusChipRow';
import {Touchable} from '../buttons/Touchable';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {Icon} from '../text/Icon';

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading = icon && <IconDisc icon={icon} tone={tone} />,
  value = null,
  trailing,
  chips,
  hasChevron = false,
  isPending,
  style,
  children,
  ...touchableProps
}) {
  const hasValue = value !== null;
  const hasLargeText = useHasLargeText();
  const hasValueBelow = hasLargeText && hasValue;
  return (
    <Touchable style={[styles.content, style]} {...touchableProps}>
      {leading}
      <Row rowGap="none" isWrapping style={styles.fill}>
        <View style={hasLargeText ? styles.largeText : styles.text}>
          <AppText variant="label">{title}</AppText>
          {Boolean(subtitle) && (
            <AppText variant="detail" color="textSecondary">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {(hasValue || Boolean(trailing)) && (
          <View style={hasValueBelow ? styles.trailingBelow : styles.trailing}>
            {hasValue && <AppText variant="label">{value}</AppText>}
            {trailing}
          </View>
        )}
        <StatusChipRow
          chips={chips}
          isPending={isPending}
          style={styles.fullWidth}
        />
      </Row>
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

function RowWithControl({control, ...contentProps}) {
  const hasControlBelow = useHasLargeText();
  return (
    <Row
      gap="md"
      rowGap="none"
      isWrapping={hasControlBelow}
      style={styles.frame}>
      <RowContent
        style={[styles.fill, !hasControlBelow && styles.contentBeforeControl]}
        {...contentProps}
      />
      <View style={hasControlBelow ? styles.controlBelow : styles.control}>
        {control}
      </View>
    </Row>
  );
}

/**
 * @param {object} props Also accepts the props of Touchable.
 * @param {React.ReactNode} [props.leading] Defaults to a disc of `icon` and `tone`.
 * @param {React.ReactNode} [props.value] Text at the right edge, or below with large text.
 * @param {React.ReactNode} [props.trailing] A status at the right edge, pressed with the row.
 * @param {React.ReactNode} [props.control] A button at the right edge, pressed by itself.
 * @param {Array<object | false>} [props.chips] The props of StatusChips under the subtitle.
 * @param {boolean} [props.isPending] Marks the record as not synced.
 */
export function ListRow({control, ...contentProps}) {
  return control ? (
    <RowWithControl control={control} {...contentProps} />
  ) : (
    <RowContent style={styles.frame} {...contentProps} />
  );
}

const styles = StyleSheet.create({
  // The press area extends into the padding of the surrounding card or screen.
  frame: {marginHorizontal: -spacing.lg, marginVertical: -spacing.md},
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  contentBeforeControl: {paddingRight: 0},
  fill: {flex: 1},
  // A wider trailing element wraps under the text instead of squeezing it.
  text: {flexGrow: 1, flexBasis: '48%'},
  // Leaves room for a trailing icon, but not for a chip.
  largeText: {flexGrow: 1, flexBasis: '80%'},
  fullWidth: {width: '100%'},
  trailing: {alignItems: 'flex-end', gap: spacing.xs, maxWidth: '100%'},
  trailingBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    width: '100%',
  },
  controlBelow: {
    width: '100%',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  control: {
    maxWidth: '50%',
    marginRight: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
