import bcrypt from 'bcryptjs';

export function hashPassword({ password, cost }) {
  return bcrypt.hashSync(password, cost);
}

export function verifyPassword({ password, hash }) {
  return bcrypt.compareSync(password, hash) && !bcrypt.truncates(password);
}
