import * as v from 'valibot';

export function logSkippedItem(itemName: string, issues: v.GenericIssue[]): void {
  const reasons = issues.map(issue => `${v.getDotPath(issue) ?? 'value'}: ${issue.message}`);
  console.warn(`Skipped ${itemName}. ${reasons.join('; ')}`);
}
