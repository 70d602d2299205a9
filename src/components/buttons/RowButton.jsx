import {useHasLargeText} from '../../hooks/useHasLargeText';
import {IconButton} from './IconButton';
import {LinkButton} from './LinkButton';

/** The `control` of a ListRow: an icon or, with large text, its `label` on a line of its own. */
export function RowButton({
  icon,
  label,
  accessibilityLabel = label,
  onPress,
  iconStyle,
}) {
  return useHasLargeText() ? (
    <LinkButton
      label={label}
      accessibilityLabel={accessibilityLabel}
      onPress={onPress}
    />
  ) : (
    <IconButton
      icon={icon}
      size={20}
      color="textSecondary"
      label={accessibilityLabel}
      onPress={onPress}
      style={iconStyle}
    />
  );
}
