/** Mounted while a user is signed in, for work that no single screen owns. */
export default function SignedInTasks() {
  return null;
}
