INSERT INTO content_clock DEFAULT VALUES;

-- The row lock on content_clock lasts until commit, so timestamp order equals commit order and a
-- delta cursor can never skip an edit. SECURITY DEFINER lets editors work without a grant on it.
CREATE FUNCTION advance_content_clock() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  -- A forgotten transaction would otherwise block every other editor indefinitely.
  IF current_setting('idle_in_transaction_session_timeout') = '0' THEN
    SET LOCAL idle_in_transaction_session_timeout = '5min';
  END IF;

  UPDATE public.content_clock
  SET updated_at = greatest(
        date_trunc('milliseconds', clock_timestamp()),
        updated_at + interval '1 millisecond'
      ),
      revision = gen_random_uuid();
  RETURN NULL;
END $$;

CREATE FUNCTION set_updated_at() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    NEW.updated_at := OLD.updated_at;
    IF NEW IS NOT DISTINCT FROM OLD THEN
      RETURN NEW;
    END IF;
  END IF;

  SELECT updated_at INTO STRICT NEW.updated_at FROM public.content_clock;
  RETURN NEW;
END $$;

REVOKE EXECUTE ON FUNCTION advance_content_clock, set_updated_at FROM PUBLIC;

-- The trigger's argument completes the message.
CREATE FUNCTION reject_operation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = format('%s on %s %s', TG_OP, TG_TABLE_NAME, TG_ARGV[0]);
END $$;

CREATE TRIGGER reject_removal BEFORE DELETE OR TRUNCATE ON content_clock
FOR EACH STATEMENT EXECUTE FUNCTION reject_operation('is not allowed: sync depends on its row');

-- Row triggers fire in name order: normalize_and_validate, reject_id_change, set_updated_at.
-- A removed row or a changed id would leave no tombstone, so clients would keep the old record.
DO $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY ARRAY['categories', 'lessons'] LOOP
    EXECUTE format($triggers$
      CREATE TRIGGER advance_clock BEFORE INSERT OR UPDATE ON %1$I
      FOR EACH STATEMENT EXECUTE FUNCTION advance_content_clock();

      CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON %1$I
      FOR EACH ROW EXECUTE FUNCTION set_updated_at();

      CREATE TRIGGER reject_removal BEFORE DELETE OR TRUNCATE ON %1$I
      FOR EACH STATEMENT
      EXECUTE FUNCTION reject_operation('is not allowed: set deleted = true instead');

      CREATE TRIGGER reject_id_change BEFORE UPDATE ON %1$I
      FOR EACH ROW WHEN (NEW.id IS DISTINCT FROM OLD.id)
      EXECUTE FUNCTION reject_operation(
        'cannot change id: insert a row with the new id and set deleted = true on the old one'
      );
    $triggers$, table_name);
  END LOOP;
END $$;
