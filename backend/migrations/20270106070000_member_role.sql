-- A role belongs to the whole cluster, so another database may have made it.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'coffee_cart_member') THEN
    CREATE ROLE coffee_cart_member NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$;
--> statement-breakpoint
-- The server's login must be able to become that role.
DO $$
BEGIN
  SET LOCAL ROLE coffee_cart_member;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT coffee_cart_member TO CURRENT_USER;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO coffee_cart_member;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public
  GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO coffee_cart_member;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public
  GRANT USAGE ON SEQUENCES TO coffee_cart_member;
--> statement-breakpoint
CREATE FUNCTION current_member_id() RETURNS uuid
LANGUAGE sql STABLE
RETURN nullif(current_setting('app.member_id', true), '')::uuid;
--> statement-breakpoint
-- These two read the members table on behalf of someone who may not.
CREATE FUNCTION current_business_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT business_id FROM members
    WHERE id = current_member_id() AND status = 'active'
  );
END $$;
--> statement-breakpoint
CREATE FUNCTION owned_business_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (
    SELECT business_id FROM members
    WHERE id = current_member_id() AND status = 'active' AND role = 'owner'
  );
END $$;
