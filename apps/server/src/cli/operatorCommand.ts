import { codeRequestSchema, describeIssue, refusalText } from '@errand/core';
import { accountOf, findOrAddUser, setRole } from '../people/users';
import { commit } from '../db/commit';
import { Refusal } from '../http/refusal';
import { openDatabase } from './installation';
import { readSettings } from './settings';

export async function runOperator(typed: string): Promise<void> {
  const { data, error } = codeRequestSchema.safeParse(
    typed.includes('@') ? { email: typed } : { phone: typed },
  );
  if (error) throw new Error(describeIssue(error.issues[0]!, 'en'));
  const account = accountOf(data);
  const db = await openDatabase(readSettings());
  try {
    await commit({ db, clock: Date }, async (change) => {
      const { id } = await findOrAddUser(change, account, 'vi');
      await setRole(change, id, { role: 'operator' });
    });
  } catch (error) {
    throw error instanceof Refusal ? new Error(refusalText(error.code, 'en')) : error;
  } finally {
    await db.close();
  }
  console.log(`${account.value} is an operator. Sign in with it to open the console.`);
}
