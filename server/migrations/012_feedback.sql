-- +goose Up
CREATE TABLE feedback (
    id         uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
    -- NULL when anonymous.
    member_id  uuid,
    rating     smallint NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text       text NOT NULL,
    reviewed   boolean NOT NULL,
    -- A time of day could identify an anonymous sender.
    sent_on    date NOT NULL,
    FOREIGN KEY (company_id, member_id) REFERENCES members (company_id, id) ON DELETE CASCADE
);

CREATE INDEX feedback_in_list_order ON feedback (company_id, sent_on DESC, id DESC);
