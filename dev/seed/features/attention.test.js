import {attentionSeed} from './attention';

it('dismisses no item about a missing location', async () => {
  const items = [
    {id: 'latest', isDismissible: true},
    {id: 'oldest', isDismissible: true},
  ];
  const daniel = {
    get: jest
      .fn()
      .mockResolvedValueOnce({groups: [{kind: 'noLocation', items}]}),
    sendCommands: jest.fn(),
  };

  await attentionSeed.completeHistory({members: {daniel}, nowMs: 0});

  expect(daniel.sendCommands).not.toHaveBeenCalled();
});
