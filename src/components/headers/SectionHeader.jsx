import {StyleSheet} from 'react-native';
import {useHasLargeText} from '../../hooks/useHasLargeText';
import {LinkButton} from '../buttons/LinkButton';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

export function SectionHeader({title, detail, action, style}) {
  const hasLargeText = useHasLargeText();
  const detailStyle = hasLargeText ? styles.wrappedDetail : styles.detail;
  return (
    <Row gap="md" rowGap="xs" isWrapping={hasLargeText} style={style}>
      <AppText
        role="heading"
        variant="section"
        style={hasLargeText ? styles.wrappedTitle : styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText
          variant="link"
          color="textSecondary"
          align="right"
          style={detailStyle}>
          {detail}
        </AppText>
      )}
      {action && <LinkButton {...action} style={detailStyle} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  detail: {maxWidth: '60%'},
  wrappedTitle: {flexGrow: 1, flexShrink: 1},
  wrappedDetail: {flexShrink: 1},
});
