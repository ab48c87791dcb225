create policy all_companies on companies using (sees_all_companies());

create table api_keys (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  label text not null,
  token_hash bytea not null unique,
  last_four text not null,
  scopes text[] not null,
  created_by uuid not null references users,
  created_at timestamptz not null,
  expires_at timestamptz,
  revoked_at timestamptz,
  last_used_at timestamptz,
  -- The calls made in the minute of the last use.
  recent_calls int not null default 0,
  primary key (company_id, id)
);

create table idempotent_calls (
  company_id uuid references companies,
  key_hash bytea,
  request_hash bytea not null,
  sealed_reply bytea,
  expires_at timestamptz not null,
  primary key (company_id, key_hash)
);

create table webhooks (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  label text not null,
  url text not null,
  events text[] not null,
  active boolean not null,
  sealed_secret bytea not null,
  revision int not null default 0,
  primary key (company_id, id)
);

create table webhook_deliveries (
  company_id uuid,
  id uuid not null,
  sequence bigint generated always as identity,
  webhook_id uuid not null,
  event text not null,
  data jsonb not null,
  created_at timestamptz not null,
  status text not null default 'pending',
  attempts int not null default 0,
  next_attempt_at timestamptz,
  response_status int,
  problem text,
  primary key (company_id, id),
  foreign key (company_id, webhook_id) references webhooks on delete cascade
);
create index on webhook_deliveries (webhook_id, sequence);
create index on webhook_deliveries (company_id, sequence);

call own_by_company('api_keys', 'idempotent_calls', 'webhooks', 'webhook_deliveries');

-- A key is found before its company is known, by whoever can name its hash.
create policy own_key on api_keys
  using (token_hash = (select decode(current_setting('app.key_hash', true), 'hex')));

-- Finds a live key and counts the call. It is a transaction of its own, so that a refused call counts too.
create function use_api_key(hash bytea, at timestamptz) returns setof api_keys language plpgsql rows 1 as $$
begin
  -- A count lost in a crash is not worth waiting for the disk.
  perform set_config('app.key_hash', encode(hash, 'hex'), true), set_config('synchronous_commit', 'off', true);
  return query
    update api_keys set
      recent_calls = case when last_used_at >= date_trunc('minute', at) then recent_calls + 1 else 1 end,
      last_used_at = greatest(last_used_at, at)
    where token_hash = hash and revoked_at is null and coalesce(expires_at > at, true)
    returning *;
end $$;
