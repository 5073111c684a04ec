import {
  createTeamSignUpSchema,
  joinTeamSignUpSchema,
  signInSchema,
} from '@outlap/domain/accounts';
import { parseInput } from '@outlap/domain/validation';
import { HttpError } from '../../http/errors.js';
import { createTeam, joinTeam } from '../teams/service.js';
import * as queries from './queries.js';
import { startSignIn } from './sign-ins.js';

export async function signUp(context, body) {
  const schema = 'inviteCode' in body ? joinTeamSignUpSchema : createTeamSignUpSchema;
  const { email, password, displayName, teamName, inviteCode } = parseInput(schema, body);
  const passwordHash = await context.passwordHasher.hashPassword(password);

  return context.database.runInSystemTransaction(async (transaction) => {
    const user = await queries.insertUser(transaction, { email, passwordHash });
    if (!user) {
      throw new HttpError(409, 'email_taken', 'email belongs to an existing account');
    }
    const member = inviteCode
      ? await joinTeam(context, transaction, { userId: user.id, displayName, inviteCode })
      : await createTeam(transaction, { userId: user.id, displayName, teamName });
    return startSignIn(context, transaction, member);
  });
}

export async function signIn(context, body) {
  const { email, password } = parseInput(signInSchema, body);
  const user = await queries.selectUserByEmail(context.database, email);
  if (!(await context.passwordHasher.verifyPassword(password, user?.passwordHash))) {
    throw new HttpError(401, 'invalid_credentials', 'email or password is wrong');
  }

  const member = await queries.selectDefaultMember(context.database, {
    userId: user.id,
    preferredMemberId: body.preferredMemberId,
  });
  if (!member) {
    throw new HttpError(403, 'no_team', 'the account belongs to no team');
  }
  return context.database.runInSystemTransaction((transaction) =>
    startSignIn(context, transaction, member),
  );
}
