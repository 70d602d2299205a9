/** The photo of a planned command: `day.member`'s portrait in dev/photos/. */
export function planSelfie({member, random}) {
  const [firstName] = member.email.split('@');
  return {
    id: random.createId(),
    kind: 'selfie',
    fileName: `staff/${firstName}.jpg`,
  };
}
