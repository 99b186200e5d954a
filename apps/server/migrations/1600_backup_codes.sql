-- An address has at most one code of each kind, so that a new standard code does not replace its backup code.
CREATE TYPE email_code_kind AS ENUM ('standard', 'backup');

ALTER TABLE email_codes
  ADD COLUMN kind email_code_kind NOT NULL DEFAULT 'standard',
  DROP CONSTRAINT email_codes_pkey,
  ADD PRIMARY KEY (email, purpose, kind);
