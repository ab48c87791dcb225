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
  device text,
  ip text,
  created_at timestamptz not null,
  last_seen_at timestamptz,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
  address text primary key,
  code_hash bytea not null,
  expires_at timestamptz not null
);

create table authenticators (
  user_id uuid primary key references users,
  sealed_secret bytea not null,
  -- Null while it is being set up, when sign-in does not yet ask for it.
  confirmed_at timestamptz,
  -- The 30-second step of the last code accepted, so that none works twice.
  last_step int not null default 0
);

create table recovery_codes (
  user_id uuid references authenticators on delete cascade,
  code_hash bytea,
  primary key (user_id, code_hash)
);
