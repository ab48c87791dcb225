import { findOne, type Scope } from '#pipeline';

export function findCompany({ db, companyId }: Scope) {
  return findOne(db.selectFrom('companies').selectAll().where('id', '=', companyId));
}
