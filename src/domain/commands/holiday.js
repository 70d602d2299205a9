export function applyHolidayCommand(holiday, {action, ...fields}) {
  return action === 'create' ? (holiday ?? fields) : undefined;
}
