-- The local login that `npm run dev` and `npm test` use when DATABASE_URL is not set.
DO $$
BEGIN
  CREATE ROLE lockstep LOGIN CREATEDB PASSWORD 'lockstep';
EXCEPTION WHEN duplicate_object THEN
  RAISE NOTICE 'Role lockstep already exists';
END
$$;
