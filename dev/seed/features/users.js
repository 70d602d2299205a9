export const usersSeed = {
  createRecords: ({members, firstDate}) =>
    members.daniel.sendCommands(
      Object.values(members).map(({id}) => ({
        entity: 'user',
        payload: {action: 'update', id, joinedOn: firstDate},
      })),
    ),
};
