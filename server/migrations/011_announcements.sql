-- +goose Up
CREATE TABLE announcements (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    author_id  uuid NOT NULL,
    title      text NOT NULL,
    body       text NOT NULL,
    pinned     boolean NOT NULL,
    edited     boolean NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, author_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX announcements_in_list_order ON announcements (company_id, pinned DESC, id DESC);

CREATE TABLE announcement_reads (
    company_id      uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    announcement_id uuid NOT NULL,
    member_id       uuid NOT NULL,
    PRIMARY KEY (announcement_id, member_id),
    FOREIGN KEY (company_id, announcement_id) REFERENCES announcements (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX announcement_reads_by_member ON announcement_reads (company_id, member_id);

CREATE TABLE birthday_wishes (
    company_id   uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    year         smallint NOT NULL,
    recipient_id uuid NOT NULL,
    sender_id    uuid NOT NULL,
    PRIMARY KEY (company_id, recipient_id, year, sender_id),
    FOREIGN KEY (company_id, recipient_id) REFERENCES members (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, sender_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX birthday_wishes_by_sender ON birthday_wishes (company_id, sender_id);
