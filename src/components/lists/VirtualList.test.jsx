import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {VirtualList} from './VirtualList';

const ITEMS = Array.from({length: 100}, (_, index) => ({key: String(index)}));

const renderItem = ({item}) => <Text>Row {item.key}</Text>;

it('renders only the item that changed', () => {
  const renderSpy = jest.fn(renderItem);
  render(<VirtualList data={ITEMS} renderItem={renderSpy} />);
  renderSpy.mockClear();

  screen.rerender(
    <VirtualList
      data={[{...ITEMS[0]}, ...ITEMS.slice(1)]}
      renderItem={renderSpy}
    />,
  );

  expect(renderSpy).toHaveBeenCalledTimes(1);
});
