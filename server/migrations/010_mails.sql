-- +goose Up
CREATE TABLE IF NOT EXISTS mails (
  id BINARY(36) NOT NULL PRIMARY KEY,
  recipient VARBINARY(1016) NOT NULL,
  content BLOB NOT NULL,
  attempt_count INT NOT NULL,
  next_attempt_at DATETIME(6) NOT NULL,
  expires_at DATETIME(6) NOT NULL,
  KEY mails_next_attempt (next_attempt_at)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin;
