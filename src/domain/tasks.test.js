import {createTaskRecord} from '../../dev/testing/taskRecords';
import {
  calculateDayProgress,
  canCancelTask,
  groupTasksByStage,
  isTaskOverdue,
} from './tasks';

const TODAY = '2027-03-10';

const getIds = tasks => tasks.map(task => task.id);

describe('isTaskOverdue', () => {
  it.each([
    [true, {dueDate: '2027-03-09'}],
    [true, {dueDate: '2027-03-09', status: 'inProgress'}],
    [false, {dueDate: '2027-03-09', status: 'done'}],
    [false, {dueDate: '2027-03-10'}],
    [false, {dueDate: null}],
  ])('is %s for %j', (expected, fields) => {
    expect(isTaskOverdue(createTaskRecord(fields), TODAY)).toBe(expected);
  });
});

describe('canCancelTask', () => {
  const employee = {id: 'employee', role: 'employee'};
  const manager = {id: 'manager', role: 'manager'};

  it('allows a supervisor', () => {
    expect(canCancelTask(createTaskRecord(), manager)).toBe(true);
  });

  it('allows the assignee of a self-created task', () => {
    const task = createTaskRecord({createdById: 'employee'});

    expect(canCancelTask(task, employee)).toBe(true);
  });

  it('rejects the assignee of an assigned task', () => {
    expect(canCancelTask(createTaskRecord(), employee)).toBe(false);
  });

  it('rejects a done task', () => {
    expect(canCancelTask(createTaskRecord({status: 'done'}), manager)).toBe(
      false,
    );
  });
});

describe('groupTasksByStage', () => {
  it('sorts open tasks by due date, undated ones last', () => {
    const {todo} = groupTasksByStage([
      createTaskRecord({id: 'undated'}),
      createTaskRecord({id: 'upcoming', dueDate: '2027-03-12'}),
      createTaskRecord({id: 'overdue', dueDate: '2027-03-08'}),
    ]);

    expect(getIds(todo)).toEqual(['overdue', 'upcoming', 'undated']);
  });

  it('sorts done and cancelled tasks together, latest first', () => {
    const {closed} = groupTasksByStage([
      createTaskRecord({id: 'earlier', status: 'done'}),
      createTaskRecord({
        id: 'later',
        status: 'cancelled',
        statusChangedAt: '2027-03-10T11:00:00Z',
      }),
    ]);

    expect(getIds(closed)).toEqual(['later', 'earlier']);
  });
});

describe('calculateDayProgress', () => {
  it.each([
    [1, 1, {status: 'done'}],
    [0, 0, {status: 'done', date: '2027-03-09'}],
    [0, 0, {status: 'cancelled'}],
    [0, 1, {dueDate: '2027-03-09'}],
    [0, 1, {dueDate: null}],
    [0, 0, {dueDate: '2027-03-11'}],
    [0, 1, {dueDate: '2027-03-11', status: 'inProgress'}],
  ])('gives %i of %i for %j', (doneCount, totalCount, fields) => {
    const progress = calculateDayProgress([createTaskRecord(fields)], TODAY);

    expect(progress).toEqual({doneCount, totalCount});
  });
});
