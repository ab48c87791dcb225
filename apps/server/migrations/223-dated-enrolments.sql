-- The few whose BPJS enrolment names a first or last month.
create index on employees (company_id) where bpjs_enrolment @? '$.*.* ? (@ != null)';
