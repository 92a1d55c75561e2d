type DualKeys<Messages> = {
  [Key in keyof Messages as Key extends `${infer Stem}_other` ? `${Stem}_two` : never]: string;
};

/** Every English key, and the dual form of each plural. */
type Hebrew<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Hebrew<Messages[Key]>;
} & DualKeys<Messages>;

/** Declares one area's text. Its `errors` object translates the server's error codes. */
export function defineMessages<const Messages>(messages: {
  en: Messages;
  he: Hebrew<NoInfer<Messages>>;
}) {
  return messages;
}
