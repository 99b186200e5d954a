-- When to remind a player of the rated losses that they have neither confirmed nor disputed.
CREATE TABLE review_reminders (
  user_id uuid PRIMARY KEY REFERENCES players ON DELETE CASCADE,
  due_at timestamptz NOT NULL
);
CREATE INDEX ON review_reminders (due_at);
