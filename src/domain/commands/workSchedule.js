export function applyWorkScheduleCommand(
  schedule,
  {id, workStart, workEnd, timeZone, workingDays},
  {effectiveFrom},
) {
  return (
    schedule ?? {id, workStart, workEnd, timeZone, workingDays, effectiveFrom}
  );
}
