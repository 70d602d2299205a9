import {
  createOnDutyContext,
  START_FIX,
} from '../../dev/testing/createOnDutyContext';
import {
  killProcessUntil,
  listInterruptions,
  listPointTimes,
  runUntil,
  suspendUntil,
  updateServerWorkDay,
} from '../../dev/testing/trackingSteps';
import {transferTracking} from '../store/commands/workDay';

it('sends each offline point once after a restart', async () => {
  const context = await createOnDutyContext();
  await context.setOnline(false);
  await runUntil(context, '10:02:05');

  await context.restart();
  await runUntil(context, '10:05');
  await context.setOnline(true);

  expect(listPointTimes(context)).toEqual(['10:02:00', '10:04:00']);
  expect(listInterruptions(context)).toEqual([]);
});

describe.each([
  ['a suspension', suspendUntil],
  ['process death', killProcessUntil],
])('after %s', (_name, stopUntil) => {
  let context;

  beforeEach(async () => {
    context = await createOnDutyContext();
    await runUntil(context, '10:03');
    await stopUntil(context, '10:31');
    await runUntil(context, '10:33');
  });

  it('resumes at the next deadline', () => {
    expect(listPointTimes(context)).toEqual(['10:02:00', '10:32:00']);
  });

  it('reports appStopped from the first missed deadline', () => {
    expect(listInterruptions(context)).toEqual(['appStopped 10:04:00']);
  });
});

describe.each([
  ['locationServices', false, 'locationOff'],
  ['location', false, 'permissionRevoked'],
  ['location', true, 'permissionRevoked'],
])(
  'when %s is blocked and then granted (continuous watch: %s)',
  (permissionName, requiresContinuousWatch, cause) => {
    let context;

    beforeEach(async () => {
      context = await createOnDutyContext();
      const {location, permissions} = context.adapters;
      location.requiresContinuousWatch = requiresContinuousWatch;
      permissions.setStatus(permissionName, 'blocked');
      await runUntil(context, '10:09');
      permissions.setStatus(permissionName, 'granted');
      await runUntil(context, '10:11');
    });

    it('saves a point for the next deadline', () => {
      expect(listPointTimes(context)).toHaveLength(1);
    });

    it(`reports ${cause} once`, () => {
      expect(listInterruptions(context)).toEqual([`${cause} 10:02:00`]);
    });
  },
);

it('reports each separate loss of signal', async () => {
  const context = await createOnDutyContext();
  const {location} = context.adapters;

  location.setPosition(null);
  await runUntil(context, '10:05');
  location.setPosition(START_FIX);
  await runUntil(context, '10:07');
  location.setPosition(null);
  await runUntil(context, '10:11');

  expect(listInterruptions(context)).toEqual([
    'noSignal 10:02:00',
    'noSignal 10:08:00',
  ]);
});

it('does not report a gap again after a restart', async () => {
  const context = await createOnDutyContext();
  context.adapters.permissions.setStatus('locationServices', 'blocked');
  await runUntil(context, '10:05');

  await context.restart();
  await runUntil(context, '10:09');

  expect(listInterruptions(context)).toEqual(['locationOff 10:02:00']);
});

it('attributes a process death to a revoked permission', async () => {
  const context = await createOnDutyContext();
  context.adapters.permissions.setStatus('location', 'denied');

  await killProcessUntil(context, '10:31');

  expect(listInterruptions(context)).toEqual(['permissionRevoked 10:02:00']);
});

it('attributes an iOS suspension to switched-off location', async () => {
  const context = await createOnDutyContext();
  const {location, permissions} = context.adapters;
  location.requiresContinuousWatch = true;
  permissions.setStatus('locationServices', 'blocked');
  permissions.setStatus('location', 'blocked');

  await suspendUntil(context, '10:31');

  expect(listInterruptions(context)).toEqual(['locationOff 10:02:00']);
});

it('reports a gap from the time of a sign-out, not from the start of the day', async () => {
  const context = await createOnDutyContext();
  await runUntil(context, '10:05');
  await context.application.signOut();
  await runUntil(context, '10:11');

  await context.signIn();

  expect(listInterruptions(context)).toEqual(['appStopped 10:06:00']);
});

it('saves no second point for a deadline after a new sign-in', async () => {
  const context = await createOnDutyContext();
  await suspendUntil(context, '10:10');

  await context.signIn();

  expect(listPointTimes(context)).toEqual(['10:10:00']);
});

it("takes over from another phone without reporting that phone's time as a gap", async () => {
  const context = await createOnDutyContext();
  await updateServerWorkDay(context, {trackingDeviceId: 'other'});
  await runUntil(context, '10:31');

  await context.dispatch(transferTracking());
  await runUntil(context, '10:33');

  expect(listPointTimes(context)).toEqual(['10:32:00']);
  expect(listInterruptions(context)).toEqual([]);
});
