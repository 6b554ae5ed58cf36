import { AppError } from '@ambo/core/common/errors';
import type { Context } from '../runtime/definitions';
import { listMembers, promoteLeader, removeGroup } from './groups';
import { listReports, removeReportedMessage, resolveReport } from './reports';
import { deleteUser, grantPlus, reinstateUser, suspendUser } from './users';

interface Command {
  name: string;
  parameters: string[];
  /** Resolves to the text that the operator sees. */
  run: (context: Context, ...values: string[]) => Promise<string>;
}

const COMMANDS: Command[] = [
  { name: 'reports', parameters: [], run: listReports },
  { name: 'resolve', parameters: ['REPORT_ID'], run: resolveReport },
  { name: 'remove-message', parameters: ['REPORT_ID'], run: removeReportedMessage },
  { name: 'suspend', parameters: ['USER'], run: suspendUser },
  { name: 'reinstate', parameters: ['USER'], run: reinstateUser },
  { name: 'delete', parameters: ['USER'], run: deleteUser },
  { name: 'grant-plus', parameters: ['USER', 'LAST_DAY'], run: grantPlus },
  { name: 'members', parameters: ['GROUP_ID'], run: listMembers },
  { name: 'promote', parameters: ['GROUP_ID', 'USER'], run: promoteLeader },
  { name: 'delete-group', parameters: ['GROUP_ID'], run: removeGroup },
];

export const USAGE = [
  'Usage: npm run admin -- --project PROJECT_ID COMMAND',
  ...COMMANDS.map(({ name, parameters }) => `  ${[name, ...parameters].join(' ')}`),
  'USER is a uid or a sign-in e-mail address. LAST_DAY is YYYY-MM-DD.',
].join('\n');

export async function runCommand(context: Context, [commandName, ...values]: string[]): Promise<string> {
  const command = COMMANDS.find(({ name }) => name === commandName);
  if (!command || values.length !== command.parameters.length) throw new AppError('invalid-input', USAGE);
  return command.run(context, ...values.map((value) => value.trim()));
}
