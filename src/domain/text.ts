/** Returns "1 day" or "4 days", for a noun whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Counts the code points of `text` without its outer white space, as the server does. */
export function getTrimmedLength(text: string): number {
  return Array.from(text.trim()).length;
}
