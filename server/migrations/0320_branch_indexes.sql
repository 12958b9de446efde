call lock_tables('closures', 'course_entries', 'leave_requests');

create index on closures (branch_id, end_date);
create index course_entries_served_elsewhere on course_entries (branch_id, date) where serving_branch_id <> branch_id;
create index leave_requests_active on leave_requests using gist (daterange(start_date, end_date, '[]'))
  where status in ('pending', 'approved');
analyze leave_requests;
