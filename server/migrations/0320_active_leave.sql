-- A holiday recounts the requests that have not ended before it.
create index leave_requests_active on leave_requests (end_date) where status in ('pending', 'approved');
