create table announcements (
  company_id uuid references companies,
  id uuid not null default gen_random_uuid(),
  title text not null,
  body text not null,
  shown_from date not null,
  shown_to date check (shown_to >= shown_from),
  pinned boolean not null,
  file_id uuid,
  notifies boolean not null,
  notified boolean not null default false,
  revision int not null default 0,
  created_at timestamptz not null,
  primary key (company_id, id),
  foreign key (company_id, file_id) references files
);

call own_by_company('announcements');
