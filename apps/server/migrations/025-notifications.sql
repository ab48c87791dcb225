create table notifications (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null references users,
  title jsonb not null,
  body jsonb not null,
  link text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  primary key (company_id, id)
);
create index on notifications (user_id, created_at);

call own_by_company('notifications');
