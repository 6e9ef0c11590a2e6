/** Picks one of `choices`, always the same one for the UUID `id`. */
export function pickById<Choice>(
  id: string,
  choices: readonly [Choice, ...Choice[]],
): Choice {
  return choices[parseInt(id.slice(-6), 16) % choices.length] ?? choices[0];
}
