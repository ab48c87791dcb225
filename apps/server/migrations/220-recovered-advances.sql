-- What locked payslips have deducted of the advance, beyond the part that paid the trip's per diem.
alter table trips add recovered bigint not null default 0, add check (recovered between 0 and advance);

update trips set recovered = claims.advance - spent - per_diem
from claims where trip_id = trips.request_id and paid_period is not null and claims.advance > spent + per_diem;
