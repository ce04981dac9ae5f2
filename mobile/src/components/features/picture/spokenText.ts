/** Joins the non-empty `parts` as sentences, because punctuation makes the voice pause between them. */
export function buildSpokenText(parts: (string | undefined)[]): string {
  return parts.flatMap((part) => (part ? part.replace(/[^.!?]$/u, '$&.') : [])).join(' ');
}
