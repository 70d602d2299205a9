/** The photo of a planned command: `day.member`'s portrait in dev/photos/. */
export function planSelfie({isToday, member, random}) {
  const [firstName] = member.email.split('@');
  return {
    id: random.createId(),
    kind: 'selfie',
    // Re-encoding photos dominates the seed's duration on a debug build.
    fileName: `staff/${firstName}${isToday ? '' : '-small'}.jpg`,
  };
}
