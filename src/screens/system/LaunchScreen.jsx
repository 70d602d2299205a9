import {StyleSheet, View} from 'react-native';
import {Logo, Screen} from '../../components';

export function LaunchScreen() {
  return (
    <Screen header={null} background="card" layout="fill">
      <View style={styles.content}>
        <Logo size={96} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
