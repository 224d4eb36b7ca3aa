export function formatLine(source: string, lineNumber: number): string {
  return `line ${lineNumber}: ${source.split('\n')[lineNumber - 1]?.trim()}`;
}
