/** The phone's record of an attention item holds only whether it is dismissed. */
export function applyAttentionItemCommand(_record, {action, id}) {
  return {id, isDismissed: action === 'dismiss'};
}
