import { type BackendAddress, PROJECT_ID } from '../backendAddress';

interface CoverageNode {
  sourcePosition: { line: number };
  /** Missing when the expression was never evaluated. */
  values?: unknown[];
  children?: CoverageNode[];
}

function listUnevaluatedLines({ sourcePosition, values, children = [] }: CoverageNode): number[] {
  return values ? children.flatMap(listUnevaluatedLines) : [sourcePosition.line];
}

export async function findUnevaluatedRuleLines({ host, ports }: BackendAddress): Promise<number[]> {
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}:ruleCoverage`,
  );
  const { report }: { report: CoverageNode[] } = JSON.parse(await response.text());
  return [...new Set(report.flatMap(listUnevaluatedLines))];
}
