-- Statement-level triggers write each statement's changes in Elo order, so that matches which
-- finish concurrently lock rating_counts rows in the same order and cannot deadlock.
CREATE FUNCTION update_rating_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  added_elos integer[];
  removed_elos integer[];
BEGIN
  IF TG_OP <> 'DELETE' THEN
    SELECT array_agg(elo) INTO added_elos FROM new_ratings WHERE matches > 0;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    SELECT array_agg(elo) INTO removed_elos FROM old_ratings WHERE matches > 0;
  END IF;

  INSERT INTO rating_counts (elo, player_count)
  SELECT elo, sum(delta) FROM (
    SELECT unnest(added_elos) AS elo, 1 AS delta
    UNION ALL
    SELECT unnest(removed_elos), -1
  ) changes
  GROUP BY elo ORDER BY elo
  ON CONFLICT (elo) DO UPDATE SET player_count = rating_counts.player_count + excluded.player_count;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ratings_inserted AFTER INSERT ON ratings
REFERENCING NEW TABLE AS new_ratings
FOR EACH STATEMENT EXECUTE FUNCTION update_rating_counts();
--> statement-breakpoint
CREATE TRIGGER ratings_updated AFTER UPDATE ON ratings
REFERENCING OLD TABLE AS old_ratings NEW TABLE AS new_ratings
FOR EACH STATEMENT EXECUTE FUNCTION update_rating_counts();
--> statement-breakpoint
CREATE TRIGGER ratings_deleted AFTER DELETE ON ratings
REFERENCING OLD TABLE AS old_ratings
FOR EACH STATEMENT EXECUTE FUNCTION update_rating_counts();
