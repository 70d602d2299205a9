import {StyleSheet} from 'react-native';
import {LinkButton} from '../buttons/LinkButton';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';

export function SectionHeader({title, detail, action, style}) {
  return (
    <Row gap="md" style={style}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText
          variant="link"
          color="textSecondary"
          align="right"
          style={styles.detail}>
          {detail}
        </AppText>
      )}
      {action && <LinkButton {...action} style={styles.detail} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: {flex: 1},
  detail: {maxWidth: '60%'},
});
