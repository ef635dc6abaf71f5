/** Mounted for as long as a member is signed in. */
export default function Reminders(): null {
  return null;
}
