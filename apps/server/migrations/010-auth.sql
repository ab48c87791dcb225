create table users (
  id uuid primary key default gen_random_uuid(),
  address text not null unique,
  name text not null,
  language text not null default 'id',
  password_hash text,
  created_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  token_hash bytea not null unique,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  address text primary key,
  code_hash bytea not null,
  expires_at timestamptz not null
);
