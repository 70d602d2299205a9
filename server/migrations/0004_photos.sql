CREATE TYPE photo_kind AS ENUM ('selfie', 'receipt');

-- The command that references a photo inserts its row; the upload completes it.
CREATE TABLE photos (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    owner_id uuid NOT NULL,
    kind photo_kind NOT NULL,
    -- The path under PHOTO_DIRECTORY, without extension. Each owner has one directory.
    storage_key text NOT NULL GENERATED ALWAYS AS (owner_id::text || '/' || id::text) STORED,
    taken_at timestamptz,
    uploaded boolean NOT NULL DEFAULT false,
    -- The owner's phone deleted the file after a failed upload. Ignored when `uploaded` is true.
    discarded boolean NOT NULL DEFAULT false,
    UNIQUE (company_id, id),
    CONSTRAINT photos_taken_at_matches_uploaded CHECK (uploaded = (taken_at IS NOT NULL)),
    FOREIGN KEY (company_id, owner_id) REFERENCES users (company_id, id)
);

CREATE INDEX photos_by_owner ON photos (owner_id);

ALTER TABLE work_days ADD FOREIGN KEY (company_id, start_selfie_id)
    REFERENCES photos (company_id, id) ON DELETE SET NULL (start_selfie_id);

CREATE UNIQUE INDEX work_days_by_selfie ON work_days (start_selfie_id);
