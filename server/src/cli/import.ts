import { Command } from 'commander';
import { parseConfig } from '../config.js';
import { withConnection } from '../database/connection.js';
import { importContent, type ImportCounts, type ImportOptions } from '../import/importContent.js';
import { readContent } from '../import/readContent.js';
import { runCommand } from './runCommand.js';

function formatCounts({ added, overwritten, skipped }: ImportCounts): string {
  return `${added} added, ${overwritten} overwritten, ${skipped} already present`;
}

async function importDirectory(directory: string, options: ImportOptions): Promise<void> {
  const config = parseConfig(process.env);
  const content = readContent(directory);
  const summary = await withConnection(config.DATABASE_URL, database =>
    importContent(database, content, options)
  );
  console.log(`Categories: ${formatCounts(summary.categories)}.`);
  console.log(`Lessons: ${formatCounts(summary.lessons)}.`);
}

await new Command('content:import')
  .description('Load content files into the database at DATABASE_URL, in one transaction.')
  .argument('<directory>', 'contains categories.yaml and lessons/<categoryId>/<id>.yaml')
  .option('--overwrite', 'replace rows that already exist, discarding edits to them', false)
  .action((directory: string, options: ImportOptions) =>
    runCommand(() => importDirectory(directory, options))
  )
  .parseAsync();
