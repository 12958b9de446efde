-- A migration runs beside processes that still serve requests. It takes all of its locks first, and again after
-- a deadlock with a request, since a deadlock later on would undo its work and stop the new process.
create procedure lock_tables(variadic tables regclass[]) language plpgsql as $$
begin
  loop
    begin
      execute format('lock table %s', array_to_string(tables, ', '));
      return;
    exception when deadlock_detected then
      continue;
    end;
  end loop;
end $$;
