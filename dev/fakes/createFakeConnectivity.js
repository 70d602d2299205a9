import {createObservableValue} from './createObservableValue';

export function createFakeConnectivity(isConnected = true) {
  const {getValue, setValue, subscribe} = createObservableValue(isConnected);
  return {subscribe, isConnected: getValue, setConnected: setValue};
}
