import {createObservableValue} from './createObservableValue';

export function createFakeAppState() {
  const {setValue, subscribe} = createObservableValue(true);
  return {subscribe, setActive: setValue};
}
