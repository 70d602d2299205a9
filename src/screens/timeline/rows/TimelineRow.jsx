import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  Button,
  Column,
  IconDisc,
  Row,
  Touchable,
} from '../../../components';
import {PhotoThumbnail} from '../../../components/photos/PhotoThumbnail';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsNarrowScreen} from '../../../hooks/useIsNarrowScreen';
import {useStyles} from '../../../hooks/useStyles';
import {spacing} from '../../../theme/metrics';
import {RowText} from './RowText';

const DISC_SIZE = 32;
const TIME_WIDTH = 48;
const CONNECTOR_WIDTH = 2;

/**
 * The frame of every row. While selected, it also shows `details`, `children`
 * and `action`.
 *
 * @param {object} props The remaining props are those of RowText.
 * @param {object} props.disc The props of IconDisc.
 * @param {Array<string | false | null>} [props.details] Lines of text.
 * @param {{photoId: string | null, kind: string}} [props.photo]
 */
export function TimelineRow({
  row,
  isFirst,
  isLast,
  isSelected,
  onPress,
  onExpand,
  disc,
  photo,
  details = [],
  action,
  children,
  ...textProps
}) {
  const styles = useStyles(createStyles);
  const time = useFormatters().formatTime(row.timeMs);
  const {fontScale} = useWindowDimensions();
  const hasTimeColumn = !useIsNarrowScreen();
  const timeWidth = hasTimeColumn ? TIME_WIDTH * fontScale : 0;
  const discCenter = spacing.sm + timeWidth + DISC_SIZE / 2;

  return (
    <View style={[styles.frame, isSelected && styles.selectedFrame]}>
      {!isFirst && (
        <View
          style={[styles.connector, styles.upperConnector, {left: discCenter}]}
        />
      )}
      {!isLast && (
        <View
          style={[styles.connector, styles.lowerConnector, {left: discCenter}]}
        />
      )}
      <Row gap="none" align="flex-start">
        <Touchable
          onPress={onPress}
          aria-expanded={isSelected}
          style={styles.summary}>
          {hasTimeColumn && (
            <AppText
              variant="detail"
              color="textSecondary"
              style={[styles.time, {width: timeWidth}]}>
              {time}
            </AppText>
          )}
          <IconDisc size={DISC_SIZE} {...disc} />
          <RowText
            time={!hasTimeColumn && time}
            isExpanded={isSelected}
            {...textProps}
          />
        </Touchable>
        {Boolean(photo?.photoId) && (
          <View style={styles.photo}>
            <PhotoThumbnail {...photo} />
          </View>
        )}
      </Row>
      {isSelected && (
        <View
          onLayout={onExpand}
          style={[styles.details, {marginLeft: timeWidth}]}>
          <RowDetails row={row} details={details} action={action}>
            {children}
          </RowDetails>
        </View>
      )}
    </View>
  );
}

function RowDetails({row, details, action, children}) {
  const {t} = useTranslation('timeline');
  const lines = [...details, row.points.length === 0 && t('rows.noPosition')];
  return (
    <Column gap="sm">
      {lines.filter(Boolean).map((line, index) => (
        <AppText key={index} variant="detail">
          {line}
        </AppText>
      ))}
      {children}
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const createStyles = ({colors, radii, sizes}) =>
  StyleSheet.create({
    frame: {marginHorizontal: spacing.sm, borderRadius: radii.control},
    selectedFrame: {backgroundColor: colors.page},
    connector: {
      position: 'absolute',
      width: CONNECTOR_WIDTH,
      marginLeft: -CONNECTOR_WIDTH / 2,
      backgroundColor: colors.divider,
    },
    upperConnector: {top: 0, height: spacing.sm},
    lowerConnector: {top: spacing.sm + DISC_SIZE, bottom: 0},
    summary: {
      flex: 1,
      flexDirection: 'row',
      minHeight: sizes.touchTarget,
      padding: spacing.sm,
      borderRadius: radii.control,
    },
    time: {lineHeight: DISC_SIZE},
    photo: {marginTop: spacing.sm, marginRight: spacing.sm},
    details: {
      paddingLeft: spacing.sm + DISC_SIZE + spacing.md,
      paddingRight: spacing.sm,
      paddingBottom: spacing.md,
    },
  });
