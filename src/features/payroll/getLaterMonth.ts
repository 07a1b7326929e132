export function getLaterMonth(first: string, second: string): string {
  return first > second ? first : second;
}
