-- A phone belongs to a session, not to a company: signing out ends its notifications.
create table push_devices (
  token text primary key,
  session_id uuid not null references sessions on delete cascade
);
create index on push_devices (session_id);

create table push_tickets (
  id text primary key,
  token text not null,
  sent_at timestamptz not null
);
