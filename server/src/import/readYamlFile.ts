import { readFileSync } from 'node:fs';
import { parseDocument } from 'yaml';
import { z } from 'zod';

function parseYaml(bytes: Buffer): unknown {
  const text = new TextDecoder('utf-8', { fatal: true })
    .decode(bytes)
    .replace(/\r\n?/g, '\n')
    // Text copied from a web page has no-break spaces, which are syntax errors in YAML and Python.
    .replaceAll('\u00a0', ' ');
  // The failsafe schema keeps answers such as 1.0, 007 and True as the text that was typed.
  const document = parseDocument(text, { schema: 'failsafe', customTags: ['null'] });
  const [problem] = [...document.errors, ...document.warnings];
  if (problem) throw problem;
  return document.toJS();
}

/** Reads and validates a UTF-8 YAML file. Each error names `filePath` and the field or line. */
export function readYamlFile<Output>(filePath: string, schema: z.ZodType<Output>): Output {
  let value: unknown;
  try {
    value = parseYaml(readFileSync(filePath));
  } catch (cause) {
    throw new Error(`${filePath}: ${(cause as Error).message}`, { cause });
  }

  const result = schema.safeParse(value, {
    error: issue =>
      issue.input === undefined || issue.input === null ? 'a value is required' : undefined,
  });
  if (!result.success) {
    const messages = result.error.issues.map(issue =>
      [filePath, z.core.toDotPath(issue.path), issue.message].filter(Boolean).join(': ')
    );
    throw new Error(messages.join('\n'));
  }
  return result.data;
}
