import {createConnectivity} from './connectivity';

function collectValues(states) {
  const NetInfo = {
    configure: () => {},
    addEventListener: listener => states.forEach(state => listener(state)),
  };
  const values = [];
  createConnectivity(NetInfo, '').subscribe(value => values.push(value));
  return values;
}

test("probes the app's own server, once an hour while it answers", () => {
  const NetInfo = {configure: jest.fn()};

  createConnectivity(NetInfo, 'https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      reachabilityLongTimeout: 3_600_000,
    }),
  );
});

test('reports null before the first probe answers', () => {
  expect(collectValues([{isInternetReachable: undefined}])).toEqual([null]);
});

test('ignores a network change that leaves reachability unchanged', () => {
  const values = collectValues([
    {type: 'wifi', isInternetReachable: true},
    {type: 'cellular', isInternetReachable: true},
    {type: 'none', isInternetReachable: false},
  ]);

  expect(values).toEqual([true, false]);
});
