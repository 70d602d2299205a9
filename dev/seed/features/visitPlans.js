import {resolveLocalTime} from '../../../src/domain/time';
import {createVisitPlanId} from '../../../src/domain/visitPlans';
import {createServerClock} from '../../api/createServerClock';
import {listWeekdayClients} from '../planItinerary';

function createPlanCommand(clients, member, weekday) {
  const payload = {
    action: 'set',
    id: createVisitPlanId(member.id, weekday),
    userId: member.id,
    weekday,
    clientIds: listWeekdayClients(clients, member, weekday).map(({id}) => id),
  };
  return {entity: 'visitPlan', payload};
}

export const visitPlansSeed = {
  async createRecords({apiUrl, firstDate, members, records, schedule}) {
    const commands = Object.values(members)
      .filter(member => member.territory)
      .flatMap(member =>
        schedule.workingDays.map(weekday =>
          createPlanCommand(records.client, member, weekday),
        ),
      );
    // A plan applies from the server's date on, and the history needs it too.
    await createServerClock(apiUrl).runAt(
      resolveLocalTime(firstDate, '00:00', schedule.timeZone),
      () => members.daniel.sendCommands(commands),
    );
  },
};
