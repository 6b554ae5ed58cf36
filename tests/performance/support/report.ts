import { Console } from 'node:console';

/** Returns the rows of a table that is printed when the benchmark file ends. */
export function createTable(title: string) {
  const rows: Record<string, Record<string, string | number>> = {};
  afterAll(() => {
    // Jest's own console would add a stack trace to the table.
    const output = new Console(process.stdout);
    output.log(`\n${title}`);
    output.table(rows);
  });
  return {
    addCells: (rowName: string, cells: Record<string, string | number>) => {
      rows[rowName] = { ...rows[rowName], ...cells };
    },
  };
}

export const formatVerdict = (isMet: boolean) => (isMet ? 'met' : 'MISSED');
