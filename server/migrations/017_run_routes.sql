-- A route is not a record: no sync, plan or model request reads it.
CREATE TABLE run_routes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  run_log_id text NOT NULL,
  id text NOT NULL,
  route jsonb NOT NULL,
  byte_count integer NOT NULL,
  PRIMARY KEY (user_id, run_log_id),
  FOREIGN KEY (user_id, run_log_id) REFERENCES run_logs ON DELETE CASCADE
);
CREATE INDEX ON run_routes (user_id, id);

-- A trigger, so that a route also leaves the storage quota when its run log's deletion cascades.
CREATE FUNCTION count_run_route_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users
  SET stored_bytes = stored_bytes + coalesce(NEW.byte_count, 0) - coalesce(OLD.byte_count, 0)
  WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER count_bytes AFTER INSERT OR UPDATE OR DELETE ON run_routes
  FOR EACH ROW EXECUTE FUNCTION count_run_route_bytes();

-- A batch that deletes a planned run's log and saves another only updates its row, so nothing cascades.
CREATE FUNCTION delete_replaced_run_route() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM run_routes WHERE user_id = OLD.user_id AND run_log_id = OLD.id;
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_replaced_route AFTER UPDATE ON run_logs FOR EACH ROW
  WHEN (OLD.recording ->> 'routeId' IS DISTINCT FROM NEW.recording ->> 'routeId')
  EXECUTE FUNCTION delete_replaced_run_route();
